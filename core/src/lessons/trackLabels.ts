import type { TrackId } from '../api/lessons';

export const TRACK_LABELS: Record<
  TrackId,
  { title: string; shortTitle: string; description: string }
> = {
  'money-basics': {
    title: 'Money basics',
    shortTitle: 'Money basics',
    description: 'Budget, save and protect what you have.',
  },
  'debt-and-major-purchases': {
    title: 'Credit, debt and big purchases',
    shortTitle: 'Credit and debt',
    description: 'Borrow well for a car, a home or college, and get out of debt sooner.',
  },
  'investing-basics': {
    title: 'Investing basics',
    shortTitle: 'Investing basics',
    description: 'From your first account to your first low-cost fund.',
  },
  'stocks-and-trading': {
    title: 'Stocks and how markets work',
    shortTitle: 'Stocks and markets',
    description: 'What happens when you buy a share, and why its price moves.',
  },
  'company-analysis': {
    title: 'Researching and valuing companies',
    shortTitle: 'Company research',
    description: "Read a company's numbers and judge what it is worth.",
  },
  'bonds-and-economy': {
    title: 'Bonds, cash and the economy',
    shortTitle: 'Bonds and economy',
    description: 'The steadier side of investing, and the forces behind interest rates.',
  },
  'portfolio-construction': {
    title: 'Building a portfolio',
    shortTitle: 'Your portfolio',
    description: 'Choose a mix that suits you, and stay with it.',
  },
  retirement: {
    title: 'Retirement',
    shortTitle: 'Retirement',
    description: 'How much to save, where to keep it and how to spend it.',
  },
  taxes: {
    title: 'Taxes',
    shortTitle: 'Taxes',
    description: 'How pay and investments are taxed in the US, and how to keep more.',
  },
  'advanced-investing': {
    title: 'Alternatives and higher-risk investing',
    shortTitle: 'Higher risk',
    description: 'Property, crypto, options and more, with the risks spelled out.',
  },
};
