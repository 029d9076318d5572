import { createContext } from 'react';

/** While a form sends, every control and field inside `<Locked value>` refuses input. */
export const Locked = createContext(false);
