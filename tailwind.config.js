const path = require('node:path');

const tokens = require('./src/theme/tokens.json');

module.exports = {
  content: ['app', 'src'].map((directory) => path.join(__dirname, directory, '**/*.js')),
  presets: [require('nativewind/preset')],
  // ThemeProvider switches the color variables, so no class uses the dark variant.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(tokens.colors.light).map((name) => [name, `var(--${name})`]),
      ),
    },
    extend: {
      borderRadius: { card: `${tokens.radius.card}px`, field: `${tokens.radius.field}px` },
      minHeight: { control: `${tokens.size.control}px`, touch: `${tokens.size.touch}px` },
    },
  },
};
