export default function stopServer() {
  return globalThis.demoServer.stop();
}
