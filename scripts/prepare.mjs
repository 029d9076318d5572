// npm runs this before it packs the project, also for an install from a git URL. It runs it after a plain
// `npm install` in a checkout too, where the commands build what they need by themselves.
if (['pack', 'publish'].includes(process.env.npm_command) || process.env.INIT_CWD !== process.cwd()) {
  process.argv.push('server', 'web');
  await import('./ensure.mjs');
}
