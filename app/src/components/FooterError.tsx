import { Text } from './Text';

/** Why a sheet's main action failed. The footer never scrolls away, so this grows less than other text. */
export const FooterError = ({ message }: { message: string }) => (
  <Text variant="secondary" tone="danger" role="alert" maxFontSizeMultiplier={1.3} className="text-center">
    {message}
  </Text>
);
