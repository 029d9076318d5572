// Each test file gets the project's own modules afresh, such as the translator with its language. Libraries stay loaded.
import { vi } from 'vitest';

vi.resetModules();
