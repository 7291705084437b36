import { fireEvent, screen } from '@testing-library/react-native';
import { useMeals } from '@/stores/meals.store';
import { createPhone, settle, tap } from './phone';

type Phone = ReturnType<typeof createPhone>;

const CONSENTS = { mealPhoto: true, autoScan: false, report: false };

export async function open(settings = {}, prepare?: (phone: Phone) => void) {
  const phone = createPhone({ now: '2026-05-12T13:00', settings: { consents: CONSENTS, ...settings } });
  prepare?.(phone);
  await phone.launch();
  await tap('Log');
  return phone;
}

export async function pick(phone: Phone, exif?: Record<string, unknown>) {
  phone.devices.photos.pickNext({ uri: 'file:///lunch.heic', exif });
  await tap('Capture a meal');
  await tap('Library');
}

export async function review(phone: Phone, exif?: Record<string, unknown>) {
  await pick(phone, exif);
  await tap('Analyse');
}

export async function logSalmon(phone: Phone) {
  await review(phone);
  await tap(/^Save/);
}

export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export const meals = () => useMeals.getState().days.flatMap((day) => day.meals);
export const inHealth = (phone: Phone) =>
  phone.devices.health.ownSamples().map(({ nutrient, value }) => `${nutrient} ${value}`);
export const analyses = (phone: Phone) => phone.server.callsTo('/meal-analysis');
export const button = (name: string | RegExp) => screen.queryByRole('button', { name });
export const SALMON = ['kcal 560', 'protein 38', 'carbs 56', 'fat 19'];
