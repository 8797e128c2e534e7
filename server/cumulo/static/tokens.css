@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 600;
  font-display: swap;
  src: url('fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 800;
  font-display: swap;
  src: url('fonts/BricolageGrotesque-ExtraBold.ttf');
}

:root {
  color-scheme: light dark;
  --page-width: 30rem;
  --background: #f8f9fc;
  --surface: #ffffff;
  --surface-muted: #eef0f7;
  --border: #e1e4ee;
  --border-strong: #8189ab;
  --text: #1a2151;
  --text-secondary: #5a6184;
  --brand: #1a2151;
  --brand-dark: #0d112b;
  --on-brand: #ffffff;
  --on-brand-secondary: #b9bfe0;
  --accent: #b2ea47;
  --on-accent: #0d112b;
  --accent-soft: #e9fbc4;
  --chart: #6b9a1b;
  --flag: #ffb020;
  --selected: #1a2151;
  --selected-soft: #eceffc;
  --success: #166534;
  --success-soft: #dcfce7;
  --danger: #b91c1c;
  --danger-soft: #fde8e6;
  --warning: #855400;
  --warning-soft: #fff1cf;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0d22;
    --surface: #151a3a;
    --surface-muted: #20264d;
    --border: #2a315e;
    --border-strong: #7880ad;
    --text: #f1f3fc;
    --text-secondary: #a7aed3;
    --brand: #232b66;
    --brand-dark: #171c45;
    --accent-soft: #2e4018;
    --chart: #b2ea47;
    --selected: #bfc8ff;
    --selected-soft: #262e66;
    --success: #7fe0a0;
    --success-soft: #123524;
    --danger: #ff9c94;
    --danger-soft: #43191f;
    --warning: #ffd27a;
    --warning-soft: #3b2c0c;
  }
}
