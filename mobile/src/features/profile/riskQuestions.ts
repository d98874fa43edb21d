import type { RiskBand } from '@keelson/core/api/profile';

import type { IconName } from '@/components/Icon';

/** An answer's score is its position, 1 to 5. The last option is always the most tolerant. */
type RiskQuestion = {
  icon: IconName;
  prompt: string;
  options: readonly [string, string, string, string, string];
};

export const RISK_QUESTIONS: readonly RiskQuestion[] = [
  {
    icon: 'trendDown',
    prompt: 'Your investments fall 20% in a month. What do you do?',
    options: ['Sell everything', 'Sell some', 'Wait it out', 'Buy a little more', 'Buy a lot more'],
  },
  {
    icon: 'target',
    prompt: 'What matters most to you?',
    options: [
      'Never losing money',
      'Mostly safety, some growth',
      'Safety and growth equally',
      'Mostly growth, some safety',
      'The most growth I can get',
    ],
  },
  {
    icon: 'balance',
    prompt: 'You invest $10,000 for a year. Which range would you pick?',
    options: [
      '$9,900 to $10,400',
      '$9,400 to $11,200',
      '$8,700 to $12,200',
      '$7,800 to $13,300',
      '$6,500 to $14,800',
    ],
  },
  {
    icon: 'hourglass',
    prompt: 'If your income stopped, how long until you had to sell?',
    options: [
      'Less than a month',
      '1 to 3 months',
      '3 to 6 months',
      '6 to 12 months',
      'More than a year',
    ],
  },
  {
    icon: 'education',
    prompt: 'How much investing have you done?',
    options: [
      'None yet',
      'A little, such as a plan at work',
      'A few years, mostly in funds',
      'Years, in stocks and funds',
      'Many years, through a crash',
    ],
  },
];

export const RISK_BAND_DESCRIPTIONS: Record<RiskBand, string> = {
  conservative: 'You would rather grow slowly than sit through big falls.',
  balanced: 'You accept some ups and downs in return for steady growth.',
  aggressive: 'You can sit through big falls for a chance at more growth.',
};
