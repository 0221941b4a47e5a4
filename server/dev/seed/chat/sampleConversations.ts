const DAY_MINUTES = 24 * 60;

export const NADIA = 'Nadia Okafor';
export const THEO = 'Theo Lindqvist';

export interface SampleStep {
  minutesAgo: number;
  author: string;
  /** The message, or the comment of a rating. */
  text?: string;
  isResolution?: true;
  rating?: number;
  isPrivate?: true;
  hasPhoto?: true;
  plate?: string;
  quotesFirstMessage?: true;
}

export interface SampleCustomer {
  name: string;
  timeZone: string;
  managerName: string;
  vehicleCount: number;
  steps: SampleStep[];
}

/** A question, its answer, the resolution and its rating. */
function buildRatedExchange(
  daysAgo: number,
  [customer, question]: [string, string],
  [agent, answer]: [string, string],
  [rating, comment]: [number, string?],
): SampleStep[] {
  const minutesAgo = daysAgo * DAY_MINUTES;
  return [
    { minutesAgo, author: customer, text: question },
    { minutesAgo: minutesAgo - 3, author: agent, text: answer },
    { minutesAgo: minutesAgo - 9, author: agent, isResolution: true },
    { minutesAgo: minutesAgo - 12, author: customer, rating, text: comment },
  ];
}

export const HARBOR_STEPS: SampleStep[] = [
  {
    minutesAgo: 29,
    author: 'Maria Santos',
    plate: 'HR-8834',
    text: 'This truck dropped off the map and I can’t assign it.',
  },
  { minutesAgo: 28, author: 'Maria Santos', hasPhoto: true },
  {
    minutesAgo: 26,
    author: NADIA,
    quotesFirstMessage: true,
    text: 'The red light means the tracker is on backup power.',
  },
  {
    minutesAgo: 26,
    author: NADIA,
    isPrivate: true,
    text: 'Second power fault on this tracker. Replace it if it happens again.',
  },
  { minutesAgo: 25, author: NADIA, text: 'Could the driver check the fuse under the dash?' },
  { minutesAgo: 1, author: 'Dan Reed', text: 'Fuse was blown, replacing it' },
];

export const OTHER_CUSTOMERS: SampleCustomer[] = [
  {
    name: 'Summit Concrete',
    timeZone: 'America/Denver',
    managerName: 'Omar Haddad',
    vehicleCount: 9,
    steps: [
      ...buildRatedExchange(
        12,
        ['Omar Haddad', 'How do I add a second plant?'],
        [THEO, 'Open Plants on Home, tap the plus and pick the spot on the map.'],
        [5, 'Sorted in two minutes.'],
      ),
      ...buildRatedExchange(
        5,
        ['Omar Haddad', 'A trip was not marked as arrived.'],
        [NADIA, 'The gate is outside the site radius. Raise it to 300 m on the project.'],
        [4],
      ),
      { minutesAgo: 24, author: 'Omar Haddad', text: 'We have a 90 m³ pour at Aspen Court.' },
      { minutesAgo: 23, author: 'Omar Haddad', text: 'Can you call me on +1 303 555 0142?' },
      {
        minutesAgo: 21,
        author: 'Omar Haddad',
        text: 'Pump is waiting, no trucks show on the board.',
      },
    ],
  },
  {
    name: 'Valley Mortar',
    timeZone: 'America/Los_Angeles',
    managerName: 'Grace Liu',
    vehicleCount: 4,
    steps: [{ minutesAgo: 8, author: 'Grace Liu', hasPhoto: true }],
  },
  {
    name: 'Coastal Batch',
    timeZone: 'America/New_York',
    managerName: 'Priya Nair',
    vehicleCount: 15,
    steps: [
      ...buildRatedExchange(
        9,
        ['Priya Nair', 'Can a driver see the tanks?'],
        [NADIA, 'Yes. Turn on the tank permission on their page under People.'],
        [5, 'Clear answer, thank you.'],
      ),
      {
        minutesAgo: 52,
        author: 'Priya Nair',
        text: 'Silo 2 has shown no reading since last night.',
      },
      { minutesAgo: 49, author: NADIA, text: 'The sensor is reporting again.' },
    ],
  },
  {
    name: 'Ridge Aggregates',
    timeZone: 'America/Chicago',
    managerName: 'Carl Jensen',
    vehicleCount: 6,
    steps: [
      {
        minutesAgo: DAY_MINUTES + 4,
        author: 'Carl Jensen',
        text: 'Our accountant needs last quarter’s invoice.',
      },
      { minutesAgo: DAY_MINUTES, author: THEO, text: 'I’ve sent the invoice.' },
    ],
  },
  {
    name: 'Prairie Mix',
    timeZone: 'America/Winnipeg',
    managerName: 'Lena Fischer',
    vehicleCount: 7,
    steps: buildRatedExchange(
      3,
      ['Lena Fischer', 'A driver is locked out.'],
      [THEO, 'Reset the password on their page under People. That clears the lock.'],
      [3, 'It worked, but I had to look for it.'],
    ),
  },
];

export const SAVED_REPLIES = [
  {
    shortcut: 'tracker-restart',
    text: 'Turn the ignition on and wait two minutes. The tracker’s light should turn green.',
  },
  {
    shortcut: 'tracker-replace',
    text: 'We’ll send a replacement tracker today. Until it arrives, remove the tracker from the truck’s page so that the driver’s phone reports.',
  },
  {
    shortcut: 'calibrate',
    text: 'Measure what is left in the tank, open it under Tanks and tap Calibrate.',
  },
  { shortcut: 'thanks', text: 'Glad that’s sorted. Write here any time if it happens again.' },
];
