import { DISCLAIMER } from '@health-trends/core/model';
import { Statement } from './components/Statement';

const SECTIONS = {
  'Not medical advice': [DISCLAIMER],
  'Estimates can be wrong': [
    'Scores rest on what your devices record. Calories from a photo are estimates, and reports are written with AI. Check them before you act on them, and never use them to dose medicine or to judge allergens.',
  ],
  Pro: [
    'Pro is a monthly or a yearly subscription, at the price shown before you subscribe. In this version purchases are simulated: nothing is charged, and Pro ends with its period.',
    'When Pro ends, the free plan’s limits apply, and nothing is deleted.',
  ],
  'Fair use': [
    'Upload only photos that you may share. The server can refuse requests beyond your plan’s limits, and may at times be unavailable.',
  ],
  'Your data and the app': [
    'What you log is yours. It is kept on your iPhone, so nobody can recover it for you: keep a phone backup, or save a copy in Settings.',
    'The app is provided as it is, without a warranty, as far as the law allows. Apple’s standard licence agreement for apps also applies.',
  ],
};

export const TermsSheet = () => <Statement title="Terms" sections={SECTIONS} />;
