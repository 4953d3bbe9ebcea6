export const streak = {
  dayEnds: {
    inviting: 'With your code, your streak’s day ends at midnight in {{place}}, for both of you.',
    invitingAway: 'With your code, your streak’s day ends at midnight in {{place}}: {{time}} where you are.',
    joining: 'With their code, your streak’s day ends at their midnight, for both of you.',
    same: 'Your day together ends at {{time}} for both of you.',
    apart: 'Your day together ends at {{time}} for you and {{theirTime}} for {{name}}.',
  },
} as const;
