import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Sheet } from '@/layouts/Sheet.layout';
import { useRootNavigation } from '@/routes';

/** Paragraphs under their headings. It is a sheet, so that it can also open over the Paywall. */
export function Statement({ title, sections }: { title: string; sections: Record<string, string[]> }) {
  const navigation = useRootNavigation();
  return (
    <Sheet title={title} onClose={navigation.goBack}>
      {Object.entries(sections).map(([heading, paragraphs]) => (
        <Card key={heading} className="gap-2">
          <Text variant="cardTitle" role="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="secondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Sheet>
  );
}
