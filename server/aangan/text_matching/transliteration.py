"""Romanization of Devanagari in the way that Indian names are commonly written."""

import re

NUKTA = "\u093c"
VIRAMA = "\u094d"
# Marks a consonant's inherent vowel until schwa deletion has run.
SCHWA = "ə"


def parse_table(text: str) -> dict[str, str]:
    return dict(entry.split("=") for entry in text.split())


# Dental and retroflex consonants share a letter, as they do in Latin spellings.
CONSONANTS = parse_table("""
    क=k ख=kh ग=g घ=gh ङ=n   च=ch छ=chh ज=j झ=jh ञ=n   ट=t ठ=th ड=d ढ=dh ण=n
    त=t थ=th द=d ध=dh न=n   प=p फ=ph ब=b भ=bh म=m   य=y र=r ल=l ळ=l व=v   श=sh ष=sh स=s ह=h
""")
# Latin spellings do not show vowel length reliably, so it is dropped.
VOWEL_SIGNS = parse_table("ा=a ि=i ी=i ु=u ू=u ृ=ri े=e ै=ai ो=o ौ=au ॅ=e ॆ=e ॉ=o ॊ=o")
OTHER_LETTERS = str.maketrans(
    parse_table("अ=a आ=a इ=i ई=i उ=u ऊ=u ऋ=ri ए=e ऐ=ai ओ=o औ=au ऍ=e ऑ=o ं=n ँ=n ः=h ॐ=om")
)
# Sequences that are not pronounced as their parts.
RESPELLINGS = {"ज्ञ": "ग्य", f"ड{NUKTA}": "र", f"ढ{NUKTA}": "र्ह", NUKTA: ""}

SYLLABLE_PATTERN = re.compile(f"([{''.join(CONSONANTS)}])([{''.join(VOWEL_SIGNS)}{VIRAMA}]?)")
# Hindi drops a final schwa, except after a cluster that ends in y.
FINAL_SCHWA_PATTERN = re.compile("([aeiouə].*)(?<![^aeiouə]y)ə$")
# It also drops a schwa between two consonants that have vowels on their outer sides, except before
# y. That rule runs from right to left, so the pattern reads the reversed word.
SILENT_SCHWA_PATTERN = re.compile("([aeiouə]h*[^aeiouəy])ə(?=h*[^aeiouə]n?[aeiouə])")


def romanize_syllable(match: re.Match[str]) -> str:
    consonant, sign = match.groups()
    return CONSONANTS[consonant] + ("" if sign == VIRAMA else VOWEL_SIGNS.get(sign, SCHWA))


def romanize_word(word: str) -> str:
    """`word` is an item of `split_words`. Characters of other scripts are kept."""
    if word.isascii():
        return word
    for sequence, respelling in RESPELLINGS.items():
        word = word.replace(sequence, respelling)
    latin_word = SYLLABLE_PATTERN.sub(romanize_syllable, word).translate(OTHER_LETTERS)
    latin_word = FINAL_SCHWA_PATTERN.sub(r"\1", latin_word)
    return SILENT_SCHWA_PATTERN.sub(r"\1", latin_word[::-1])[::-1].replace(SCHWA, "a")
