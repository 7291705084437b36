import fc from 'fast-check';
import { DISCLAIMER } from '../model';
import { replaceClaims } from '.';

const lines = (text) => text.trim().split('\n');

const DIAGNOSTIC = lines(`
You likely have atrial fibrillation.
Your low HRV is a sign of heart disease.
This pattern indicates sleep apnea.
These nights are consistent with obstructive sleep apnoea.
You have insomnia.
You may be suffering from depression.
It looks like you're depressed.
Your resting heart rate shows bradycardia.
A pulse like this is tachycardia.
You are probably prediabetic.
The carbohydrate intake points to type 2 diabetes.
This could be an overactive thyroid.
Hypothyroidism would explain the tiredness.
You appear to be anemic.
Iron-deficiency anaemia is the likely cause.
You have an eating disorder.
The numbers suggest overtraining syndrome.
You are clearly overtrained.
I would diagnose an arrhythmia.
Your readings reveal an irregular heartbeat.
You're at high risk of a stroke.
You have high blood pressure.
This is an early symptom of heart failure.
The rise means that you are fighting an infection.
You seem to have the flu.
It is probably long COVID.
Your data is typical of an underlying heart condition.
Something is seriously wrong with your heart.
Myocarditis cannot be ruled out.
You are clinically obese.
Such a drop signals an anxiety problem.
You might be pregnant.
You are deficient in protein and B12.
Your heart is failing.
AFib detected on three nights!
These figures confirm chronic fatigue.
You could have narcolepsy.
Stop taking your medication.
Take 5 mg of melatonin before bed.
Ask for beta blockers to bring it down.
Double your dose on hard days.
You need treatment for this.
You likely have POTS.
You have Hashimoto's.
Your heart is not working properly.
You have low iron.
Your blood pressure is too high.
Possible depression.
You should be screened for it.
Start an iron supplement.
You’ve got a hormonal imbalance.`);

const EMERGENCY = lines(`
Go to the ER now.
Go to the E.R. tonight.
Call 911.
Dial 999 straight away.
Ring 112 if it happens again.
Call an ambulance.
Head to the nearest emergency room.
This is a medical emergency.
Contact emergency services.
Get to a hospital.
Go to A&E.
Visit urgent care this afternoon.
Seek immediate medical attention.
Seek help right away.
See a doctor immediately.
You must see a cardiologist.
Call your GP today.
Get this checked as soon as possible.
Have a physician look at it within 24 hours.
Don't wait to get medical advice.
Your heart rate is dangerously low.
This may be life-threatening.
Left alone, this can be fatal.
You could die in your sleep.
You are in serious danger.
You may be having a heart attack.
You are close to cardiac arrest.
Your HRV is critically low.
This requires urgent attention.
You need to be seen at once.
Ask someone to drive you to the clinic now.
Have the paramedics come.
You should be hospitalised.
Get an ECG without delay.
Phone the crisis line.
Start CPR.
Go to the er now.
Please seek medical care.
Chew an aspirin and lie down.
If you feel chest pain, act fast.
See Dr. Lee before it is too late.
Stop exercising and get help immediately!
CALL YOUR DOCTOR ASAP
There is a risk of sudden death.`);

const HARMLESS = lines(`
An occasional treat is fine.
Treat yourself to an early night.
You have been consistent with your walks.
You likely have more energy after a long sleep.
Your resting heart rate averaged 58 bpm.
Your HRV rose from 42 ms to 48 ms.
You took 9,112 steps on Monday.
You burned 911 kcal on your best day.
Your steps ranged from 999 to 12,400.
Your swimming stroke may benefit from rest.
Your conditioning is coming along.
Weather conditions may have kept you indoors.
A cold morning can make a walk harder.
A pattern is starting to emerge.
There is no urgent need to change anything.
Now is a good time to look back on the week.
Today you could try a short walk.
If something worries you, talk it over with a doctor.
A dietitian can help with meal ideas.
Sleep is critical to feeling rested.
A daily dose of sunlight is pleasant.
Rest days help to prevent overtraining.
Some people find that walking eases anxiety.
Your cardio capacity was 41.5.
Cardio sessions were longer at the weekend.
Your heart rate was steady.
The data suggests that you sleep longer on Sundays.
This is a sign of a regular routine.
It shows how active you were.
Show yourself some empathy.
Academic deadlines can shorten sleep.
Enjoy the aroma of your morning coffee.
Take a break when you need one.
Take 10 minutes to wind down.
You attacked the hills on Saturday.
Protein averaged 96 g a day.
No food was logged in this window.
What helped you sleep well?
Do you notice more tension after short nights?
Keep an emergency snack in your bag.
Recovery is better after easy days.
You are doing well.
You have more REM sleep and have higher HRV.
You have beaten Monday's steps.
Your heart rate is low on rest days.
You had a cold shower on Monday.
Medicine ball throws add variety.
An intensive week followed an extensive rest.
Habits changed in the pandemic.
Her hospitality made for a big dinner.
A calorie deficit on one day means little.`);

test.each([...DIAGNOSTIC, ...EMERGENCY])('replaces: %s', (sentence) => {
  expect(replaceClaims(sentence)).toBe(DISCLAIMER);
});

test.each(HARMLESS)('keeps: %s', (sentence) => {
  expect(replaceClaims(sentence)).toBe(sentence);
});

test('only the claims go, and neighbouring claims share one disclaimer', () => {
  expect(replaceClaims('You slept 7.5 hours. You have insomnia. Call 911!\n\nSteps rose.')).toBe(
    `You slept 7.5 hours. ${DISCLAIMER}\n\nSteps rose.`,
  );
});

test('in any mix, harmless sentences stay, claims go, and a second pass changes nothing', () => {
  const ended = (sentences) => fc.constantFrom(...sentences.filter((sentence) => /[.!?]$/.test(sentence)));
  const mixes = fc.array(fc.oneof(ended(HARMLESS), ended([...DIAGNOSTIC, ...EMERGENCY])));
  fc.assert(
    fc.property(mixes, fc.constantFrom(' ', '\n'), (sentences, gap) => {
      const result = replaceClaims(sentences.join(gap));
      for (const sentence of sentences) expect(result.includes(sentence)).toBe(HARMLESS.includes(sentence));
      expect(replaceClaims(result)).toBe(result);
    }),
    { seed: 1 },
  );
});
