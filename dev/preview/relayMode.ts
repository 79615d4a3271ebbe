// dev/startDevelopment.ts sets VITE_VISION_SERVICE when it has started the real relay.
export const HAS_REAL_RELAY = import.meta.env.VITE_VISION_SERVICE !== undefined;
export const IS_VISION_REAL = import.meta.env.VITE_VISION_SERVICE === 'real';
