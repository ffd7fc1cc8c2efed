/** Keeps, in order, each item whose JSON still fits in `maxCharacterCount`. */
export function limitJsonLength(items, maxCharacterCount) {
  let characterCount = 0;
  return items.filter((item) => {
    const itemLength = JSON.stringify(item).length;
    if (characterCount + itemLength > maxCharacterCount) return false;
    characterCount += itemLength;
    return true;
  });
}
