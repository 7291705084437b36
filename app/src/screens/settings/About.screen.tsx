import { ListRow, ListSection } from '@/components/List';
import { Page } from '@/layouts/Page.layout';

const CREDITS = {
  'Food tables': {
    FNDDS:
      'U.S. Department of Agriculture, Agricultural Research Service: Food and Nutrient Database for Dietary Studies 2021-2023. Public domain.',
    SR28: 'U.S. Department of Agriculture, Agricultural Research Service: National Nutrient Database for Standard Reference, Release 28. Public domain.',
    CoFID:
      'McCance and Widdowson’s Composition of Foods Integrated Dataset. Contains public sector information licensed under the Open Government Licence v3.0.',
  },
  'What and how much people eat': {
    'Common foods': 'National Health and Nutrition Examination Survey (NHANES), 2011-2020. Public domain.',
    'Home meals':
      'Statistics derived from SNAPMe, by Larke et al., 2023. CC BY-SA 4.0 (creativecommons.org).',
    'Portion sizes':
      'Fitted on resized photos and labels from Nutrition5k, by Thames et al., Google Research. CC BY 4.0 (creativecommons.org).',
  },
  'The server’s default models': {
    'Meal photos': 'SigLIP, by Google. Apache License 2.0.',
    Reports: 'SmolLM2, by Hugging Face. Apache License 2.0.',
  },
  Design: {
    Typeface: 'Inter, © 2020 The Inter Project Authors. SIL Open Font License 1.1.',
    Icons:
      'Lucide, © Lucide Icons and Contributors. ISC License. Some come from Feather, © Cole Bemis. MIT License.',
    Components: 'HeroUI Native. Apache License 2.0.',
    Look: 'After the visual language of LifeMeter.',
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
