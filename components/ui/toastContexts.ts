import { createContext } from 'react';

/** The height that a screen or a sheet keeps free for the toast. It is 0 while no toast is shown. */
export const ToastHeightContext = createContext(0);

/** Puts the toast `bottomOffset` above the screen's edge or the keyboard, until the returned function is called. */
export const PositionToastContext = createContext<((bottomOffset: number) => () => void) | null>(null);
