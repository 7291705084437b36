import { ListRow, ListSection } from '@/components/List';
import { Page } from '@/layouts/Page.layout';

const CREDITS = {
  Data: {
    'Food figures':
      'U.S. Department of Agriculture, Agricultural Research Service: Food and Nutrient Database for Dietary Studies 2021-2023. Public domain.',
  },
  'The server’s default models': {
    'Meal photos': 'SigLIP, by Google. Apache License 2.0.',
    Reports: 'SmolLM2, by Hugging Face. Apache License 2.0.',
  },
  Design: {
    Typeface: 'Inter, by the Inter Project Authors. SIL Open Font License 1.1.',
    Icons: 'Lucide. ISC License.',
  },
};

export function AboutScreen() {
  return (
    <Page>
      {Object.entries(CREDITS).map(([heading, credits]) => (
        <ListSection key={heading} heading={heading}>
          {Object.entries(credits).map(([title, description]) => (
            <ListRow key={title} title={title} description={description} />
          ))}
        </ListSection>
      ))}
    </Page>
  );
}
