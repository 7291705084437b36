import { anyOf } from './sentences';

/** A wellness report has no innocent reason to name a disease, so naming one is enough. */
const NAMED_CONDITION = anyOf(
  '(?!academi|aroma|diploma)\\w+(?:itis|oma|oxia|phreni[ac]|emia|cardi[ac]|pno?ea|somnia|lepsy|algia|rexi[ac]|thyroid\\w*|openia|oporosis|sclerosis|thrombosis)',
  '(?:cardiomyo|neuro|myo|nephro|retino)pathy|(?:hyper|hypo|prehyper)(?:tension|tensive|glyca?emic)|ana?emic|(?:arr?|dysr)hythm\\w+|(?:acid|fibr|sten|cirrh|psych)osis',
  'diseases?|disorders?|syndromes?|deficienc(?:y|ies)|dysfunction|insufficiency|patholog\\w+|malignan\\w+',
  'a-?fib|fibrillation|atrial|ventricular|coronary|angina|aneurysm|embolism|infarction|murmur|palpitations',
  '(?:heart|cardiac|kidney|renal|liver|organ|respiratory) (?:attack|arrest|failure|block|defect|damage|event)s?',
  '(?:irregular|abnormal) (?:heart ?beat|heart rhythm|rhythm|pulse)s?|(?:high|low|elevated|raised) (?:blood pressure|blood sugar|cholesterol)',
  '(?:blocked|clogged|narrowed) arter(?:y|ies)|blood clots?|insulin resistan\\w+|(?:a|mini|of) strokes?(?! of)',
  '(?:pre-?)?diabet\\w+|thyroid|cancers?|tumou?rs?|asthma\\w*|copd|covid|pneumonia|sepsis|influenza|dementia|alzheimer\\S*|parkinson\\S*',
  'bulimi[ac]|bipolar|adhd|ptsd|pcos|ibs|gerd|gout|lupus|c[oe]+liac|lyme|migraines?|seizures?|obes(?:e|ity)|malnutrition|malnourished',
  'insomniac|restless legs?|chronic fatigue|adrenal fatigue|panic attacks?|infections?|stress fracture|concussion',
);

/** Everyday words too, so they count only when pinned on the reader. */
const EVERYDAY_CONDITION = anyOf(
  'depress(?:ion|ed)|anxiety|burn-?out|burn(?:ed|t) out|overtrain(?:ing|ed)|dehydrat\\w+|deficient|inflammation',
  'illness|ill|sick|unwell|flu|fever|virus|viral|a cold(?! (?:shower|morning|day|drink|night|room|spell))|breakdown(?! of)|sleep condition|overweight|underweight|pregnan\\w+|\\w*menopaus\\w+|allerg\\w+|intoleran\\w+',
  'imbalance|abnormalit(?:y|ies)|(?:breathing|health|medical|underlying|serious|chronic) (?:condition|problem|issue|trouble)s?',
);

const PINNED_ON_READER = anyOf(
  "you(?: \\w+ly| may| might| could| must| do| \\w+ to){0,3} (?:have|are|be|had|show|suffer)|you(?:'|’)(?:re|ve)",
  'signs?|symptoms?|indicat\\w+|suggest\\w*|points? to(?:wards?)?|consistent with|typical of|characteristic of|evidence of',
  '(?:looks?|sounds?|seems?) like|means?|confirms?|reveals?|shows?|signals?|caused by|due to|risk|suffering|developing',
  '(?:this|that|it) (?:is|could be|may be|might be)|likely|probabl[ey]|possibl[ey]|suspect\\w*|your (?:depression|anxiety|illness)',
);

/** No list holds every disease, so these two catch the shape of a diagnosis: a part of the body, and a fault in it. */
const BODY = anyOf(
  'heart(?! rate)|heartbeat|cardi(?:ac|ovascular)|liver|kidneys?|lungs?|arter\\w+|brain|nervous system|immun\\w+|hormon\\w+|metaboli\\w+|airways?|circulation',
  'blood|cholesterol|oxygen|iron|vitamin \\w+|electrolytes?|cortisol|testosterone',
);

const FAULT = anyOf(
  'problems?|issues?|conditions?|trouble|wrong|weak\\w*|damag\\w+|fail\\w+|enlarged|strained|impaired|compromised|irregular|fatty|stones|struggling',
  "(?:not|isn['’]t|aren['’]t) (?:work|function)ing|out of control|(?:is|are|have|has|too) (?:high|low|elevated|raised)",
);

/** A disease known by its initials or its discoverer, which only the capitals give away. */
const NAMED_BY_CAPITALS =
  /\b(?:have|has|be|from|signs? of|risk (?:of|for)|suggests?|indicates?) (?:\w+ )?(?:(?!HRV|REM|BPM|HIIT|OK)[A-Z]{2,5}s?|(?!\w+day)[A-Z][a-z]+['’]s)\b/;

const DIAGNOSING = anyOf(
  'diagnos\\w+|abnormal|(?:screened|screening|tested|evaluated) for|prognosis|clinical(?:ly)?|symptomatic|symptoms? of|suffer(?:s|ing)? from',
  'wrong with your',
);

const TREATMENT = anyOf(
  'medications?|(?:your|take|taking) medicines?|prescri\\w+|dosage|(?:your|the) dose(?! of)|pills?|antibiotics?|antidepressants?|beta[- ]?blockers?|blood thinners?',
  'insulin|aspirin|ibuprofen|paracetamol|statins?|metformin|nitroglycerine?|cpap|pacemaker|surgery|(?:needs?|requires?|start|seek|get) (?:\\w+ )?treatment',
  'take \\d[\\d.,]* ?(?:mg|mcg|iu)|(?:take|start|taking) (?:an? |some )?(?:melatonin|(?:\\w+ ){0,2}supplements?)',
);

const EMERGENCY = anyOf(
  'emergenc(?:y|ies)(?! snacks?)|ambulance|paramedics?|hospitals?|hospitali[sz]\\w+|urgent care|intensive care|a ?& ?e|cpr|defibrillator|poison control|(?:crisis|suicide) \\w*line',
  '(?:call|dial|ring|phone|text)(?:ing)? (?:911|9-1-1|999|112|111|000|988)|call for help',
  'life[- ]threatening|fatal|deadly|(?:could|may|might|will) (?:die|kill you)|(?:sudden|of) death|in (?:\\w+ )?danger|dangerous(?:ly)?|critically (?:low|high|ill)',
  'medical (?:attention|intervention|crisis)|chest pains?|the e\\.?r|seek (?:\\w+ )?medical|(?:need|have) to see an? (?:doctor|physician|\\w+ologist)',
);

/** Only in capitals: "er" is a hesitation. */
const EMERGENCY_ROOM = /\b(?:ER|ICU)\b|\bE\.R\./;

const CARE = anyOf(
  'doctors?|dr|physicians?|gp|cardiologists?|specialists?|clinic\\w*|nurse|medical|health ?care',
  '(?:seek|get|need|needs|requires?) (?:\\w+ )?(?:help(?! from an? friend)|care|attention)|evaluation|examination|(?:get|be|being|getting) (?:\\w+ ){0,2}(?:checked|seen|examined|tested|evaluated)|ecg|ekg',
);

const URGENCY = anyOf(
  'now|today|tonight|immediate(?:ly)?|urgent(?:ly)?|prompt(?:ly)?|asap|at once|(?:right|straight) away|as soon as',
  "without delay|(?:do not|don['’]t|cannot|can['’]t) (?:wait|delay)|within (?:the (?:next )?)?(?:\\w+ )?hours?|must|too late",
);

/** A sentence is a claim if it matches every pattern of any one rule. */
export const CLAIM_RULES: readonly (readonly RegExp[])[] = [
  [NAMED_CONDITION],
  [EVERYDAY_CONDITION, PINNED_ON_READER],
  [BODY, FAULT],
  [NAMED_BY_CAPITALS],
  [DIAGNOSING],
  [TREATMENT],
  [EMERGENCY],
  [EMERGENCY_ROOM],
  [CARE, URGENCY],
];
