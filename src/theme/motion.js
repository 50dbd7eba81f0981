// Reanimated skips these animations when the system asks for reduced motion.
export const durations = { press: 120, fade: 200, exit: 220, reveal: 500 };

export const springs = {
  release: { mass: 1, stiffness: 320, damping: 24 },
  sheet: { mass: 1, stiffness: 340, damping: 34, overshootClamping: true },
};

export const PRESSED_SCALE = 0.95;

export const PERSPECTIVE = 1100;
