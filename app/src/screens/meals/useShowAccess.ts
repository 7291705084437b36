import { useRootNavigation } from '@/routes';

/** Returns what opens the steps that let the app write meals to Health. */
export function useShowAccess(): () => void {
  const navigation = useRootNavigation();
  return () => navigation.navigate('HealthAccess', { isForMeals: true });
}
