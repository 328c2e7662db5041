const EMPTY_FIELDS = { videoUrl: null, sets: null, reps: null, durationSec: null };

export const FOAM_ROLL = {
  ...EMPTY_FIELDS,
  title: 'Post-match foam roll',
  description: 'Loosen your legs the day after a match. It should feel firm, never sharp.',
  steps: [
    'Roll each calf from ankle to knee for one minute.',
    'Roll your hamstrings, pausing on tight spots.',
    'Turn over and roll the front of each thigh.',
    'Finish with one minute on each glute.',
  ],
  durationSec: 600,
};

export const HIP_MOBILITY = {
  ...EMPTY_FIELDS,
  title: 'Hip mobility flow',
  description: 'Opens up the hips before our next session. Move slowly and keep breathing.',
  videoUrl: 'https://example.com/videos/hip-mobility.mp4',
  steps: [
    'Kneel in a lunge and tuck your hips under.',
    'Ease forward and hold for 45 seconds on each side.',
    'Sit in 90/90 and switch sides ten times.',
    'Finish in a deep squat, breathing slowly.',
  ],
  durationSec: 720,
};

export const CALF_RAISES = {
  ...EMPTY_FIELDS,
  title: 'Calf raises',
  description: 'Keeps calves and Achilles tendons ready for sprinting.',
  steps: [
    'Stand on a step with your heels over the edge.',
    'Rise onto your toes and hold for a second.',
    'Lower for a count of three. Rest a minute between sets.',
  ],
  sets: 3,
  reps: 12,
};

export const EASY_SPIN = {
  ...EMPTY_FIELDS,
  title: 'Easy spin',
  description: 'Gets the blood moving without any impact. A brisk walk works too.',
  steps: [
    'Choose a light gear and a flat route.',
    'Ride at a pace at which you can chat.',
    'Drink half a litre of water afterwards.',
  ],
  durationSec: 1200,
};

export const HAMSTRING_BRIDGES = {
  ...EMPTY_FIELDS,
  title: 'Hamstring bridges',
  description: 'Gentle strength for the back of the thigh. Stop if anything pulls.',
  steps: [
    'Lie on your back with your heels on a chair.',
    'Lift your hips until your body forms a straight line.',
    'Hold for two seconds, then lower slowly.',
  ],
  sets: 2,
  reps: 10,
};

export const BOX_BREATHING = {
  ...EMPTY_FIELDS,
  title: 'Box breathing',
  description: 'Helps you wind down after late training.',
  steps: [
    'Sit upright and breathe in for four seconds.',
    'Hold for four, breathe out for four, hold for four.',
    'Repeat until the time is up.',
  ],
  durationSec: 300,
};

export const TEMPLATE_EXERCISES = [
  HIP_MOBILITY,
  FOAM_ROLL,
  EASY_SPIN,
  CALF_RAISES,
  HAMSTRING_BRIDGES,
];
