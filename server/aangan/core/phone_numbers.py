"""Parsing of Indian phone numbers into their 10-digit national form."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

# Unicode categories: spaces, dashes, brackets and the direction marks of copied contacts.
SEPARATOR_CATEGORIES = {"Zs", "Pd", "Ps", "Pe", "Cf"}
DIALLING_PREFIX = r"(?:(?:\+|00|0)?91)?0?"
MOBILE_PATTERN = re.compile(DIALLING_PREFIX + r"([6-9][0-9]{9})")
# A landline number with its area code also has 10 digits.
CONTACT_PATTERN = re.compile(DIALLING_PREFIX + r"([1-9][0-9]{9})")


def parse_phone(text: str, pattern: re.Pattern[str]) -> str:
    compact_text = "".join(
        str(unicodedata.decimal(character, character))
        for character in text.strip()
        if character != "." and unicodedata.category(character) not in SEPARATOR_CATEGORIES
    )
    match = pattern.fullmatch(compact_text)
    if match is None:
        raise PydanticCustomError("phone_invalid", "must be a 10-digit Indian phone number")
    return match[1]


def parse_mobile_phone(text: str) -> str:
    return parse_phone(text, MOBILE_PATTERN)


def parse_contact_phone(text: str) -> str:
    return parse_phone(text, CONTACT_PATTERN)


PhoneText = Annotated[str, StringConstraints(max_length=40)]
MobilePhone = Annotated[PhoneText, AfterValidator(parse_mobile_phone)]
ContactPhone = Annotated[PhoneText, AfterValidator(parse_contact_phone)]
