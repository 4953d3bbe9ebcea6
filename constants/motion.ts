type Keyframe = { opacity?: number; transform?: string };

type MotionScore = {
  durationMs: number;
  easing: 'ease-in' | 'ease-out' | 'ease-in-out';
  keyframes: Record<`${number}%`, Keyframe>;
};

/** Keyframes that move through `poses` at even steps. */
function through(...poses: string[]): MotionScore['keyframes'] {
  return Object.fromEntries(
    poses.map((transform, index) => [`${Math.round((100 * index) / (poses.length - 1))}%`, { transform }]),
  );
}

/** A view is at rest before and after its motion, so that reduced motion can simply leave the motion out. */
export const MOTIONS = {
  /** A heartbeat. */
  thinking: {
    durationMs: 900,
    easing: 'ease-in-out',
    keyframes: through('scale(1)', 'scale(1.22)', 'scale(0.98)', 'scale(1.16)', 'scale(1.03)', 'scale(1)'),
  },
  /** A squeeze, held and let go. */
  hug: {
    durationMs: 1500,
    easing: 'ease-in-out',
    keyframes: through(
      'scaleX(1) scaleY(1)',
      'scaleX(1.18) scaleY(0.98)',
      'scaleX(0.8) scaleY(1.08)',
      'scaleX(0.78) scaleY(1.1)',
      'scaleX(1.05) scaleY(0.98)',
      'scaleX(1) scaleY(1)',
    ),
  },
  /** Reaching one way, then the other. */
  miss: {
    durationMs: 2000,
    easing: 'ease-in-out',
    keyframes: through(
      'translateX(0px) rotate(0deg)',
      'translateX(9px) rotate(12deg)',
      'translateX(-8px) rotate(-10deg)',
      'translateX(4px) rotate(5deg)',
      'translateX(0px) rotate(0deg)',
    ),
  },
  /** A moonrise. */
  goodnight: {
    durationMs: 2400,
    easing: 'ease-out',
    keyframes: through(
      'translateY(14px) rotate(-35deg) scale(0.7)',
      'translateY(-4px) rotate(7deg) scale(1.04)',
      'translateY(0px) rotate(0deg) scale(1)',
    ),
  },
  /** A ring that leaves the button. */
  spread: {
    durationMs: 1100,
    easing: 'ease-out',
    keyframes: { '0%': { opacity: 0.45, transform: 'scale(1)' }, '100%': { opacity: 0, transform: 'scale(1.6)' } },
  },
  /** A ring that comes to it. */
  gather: {
    durationMs: 900,
    easing: 'ease-out',
    keyframes: { '0%': { opacity: 0, transform: 'scale(1.6)' }, '100%': { opacity: 0.5, transform: 'scale(0.98)' } },
  },
  appear: { durationMs: 200, easing: 'ease-out', keyframes: { '0%': { opacity: 0 }, '100%': { opacity: 1 } } },
  drop: { durationMs: 200, easing: 'ease-out', keyframes: through('translateY(-20px)', 'translateY(0px)') },
  /** A piece of confetti, thrown upwards. */
  toss: {
    durationMs: 2000,
    easing: 'ease-out',
    keyframes: {
      '0%': { opacity: 1, transform: 'translateY(0px) rotate(0deg)' },
      '55%': { opacity: 1, transform: 'translateY(-150px) rotate(200deg)' },
      '100%': { opacity: 0, transform: 'translateY(-165px) rotate(260deg)' },
    },
  },
} as const satisfies Record<string, MotionScore>;

export type MotionName = keyof typeof MOTIONS;
