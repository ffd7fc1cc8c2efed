import { clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import tokens from '../theme/tokens.json';

const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(tokens.radius) },
    classGroups: { 'min-h': [{ 'min-h': ['control', 'touch'] }] },
  },
});

export function mergeClassNames(...classNames) {
  return mergeTailwindClasses(clsx(classNames));
}
