import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';

/** A page to be read: paragraphs under their headings. */
export function Statement({ sections }: { sections: Record<string, string[]> }) {
  return (
    <Page>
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
    </Page>
  );
}
