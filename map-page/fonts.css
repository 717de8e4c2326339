@font-face {
  font-family: 'Inter Medium';
  font-weight: 500;
  src: url('@fontsource/inter/files/inter-latin-ext-500-normal.woff2');
}

@font-face {
  font-family: 'Inter Medium';
  font-weight: 500;
  src: url('@fontsource/inter/files/inter-latin-500-normal.woff2');
}

@font-face {
  font-family: 'Inter SemiBold';
  font-weight: 600;
  src: url('@fontsource/inter/files/inter-latin-ext-600-normal.woff2');
}

@font-face {
  font-family: 'Inter SemiBold';
  font-weight: 600;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
}
