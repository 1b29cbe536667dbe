import type { TextSection } from './components/TextCard';

export const DISCLAIMER: TextSection = {
  title: 'Educational use only',
  body: 'Traywise is a study aid. At work, always follow the manufacturer’s instructions for use (IFU) and your facility’s policy.',
};

export const NON_AFFILIATION: TextSection = {
  title: 'Independent',
  body: 'Traywise is not affiliated with or endorsed by HSPA, CBSPD, AAMI or any health care facility.',
};

export const CONTENT_ORIGIN: TextSection = {
  title: 'How the content was made',
  body: 'The questions, cards, terms and pictures were made and checked by AI, with no review by a certified technician and without reading the AAMI, AORN and ASHRAE standards or the HSPA manual at first hand.',
};

export const PRIVACY_STATEMENT: TextSection = {
  title: 'Your data stays with you',
  body: 'Traywise collects no data. It has no account, ads or tracking, and nothing leaves this phone except the app store’s own purchase calls.',
};
