/* Without Tailwind's reset: native views need none, and in a browser it triples the cost of styling. */
@layer theme, base, components, utilities;
@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/utilities.css' layer(utilities);
@import 'uniwind';
@import 'heroui-native/styles';

@source '..';

@theme {
  --font-normal: 'Inter-Regular';
  --font-medium: 'Inter-Medium';
  --font-semibold: 'Inter-SemiBold';
  --font-bold: 'Inter-Bold';

  --color-protein: #f43f5e;
  --color-carbs: #0ea5e9;
  --color-fat: #eab308;
}

/* HeroUI's palette, darkened where its text falls short of 4.5:1. The `ink` colours are for text. */
@layer theme {
  :root {
    @variant light {
      --muted: #62626b;
      --accent: #006fd6;
      --danger: #d0202b;
      --color-accent-ink: #005fba;
      --color-success-ink: #0a6f37;
      --color-warning-ink: #855100;
      --color-danger-ink: #b81a24;
      --color-stage-awake: #e8590c;
      --color-stage-rem: #0b9cc4;
      --color-stage-core: #006fd6;
      --color-stage-deep: #3730a3;
    }

    @variant dark {
      --accent: #0873dc;
      --danger: #cf3236;
      --color-accent-ink: #5cb0ff;
      --color-success-ink: #45d985;
      --color-warning-ink: #f7b750;
      --color-danger-ink: #ff8585;
      --color-stage-awake: #ff8f6b;
      --color-stage-rem: #6fd8f5;
      --color-stage-core: #1a8cff;
      --color-stage-deep: #7a6cf6;
      --surface-shadow: 0 0 #0000;
    }
  }
}
