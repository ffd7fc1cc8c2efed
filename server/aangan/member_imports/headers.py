"""Recognition of the header row and its columns."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from itertools import islice
from typing import NamedTuple

from aangan.member_imports.cells import format_cell
from aangan.member_imports.errors import ImportHeaderAmbiguousError
from aangan.text_matching.normalization import split_words

MAX_HEADER_ROW_NUMBER = 50
REQUIRED_FIELD_NAMES = {"name", "phone"}
# Within a field, an earlier title is preferred: "Mobile" is used instead of "Phone".
COLUMN_TITLES = {
    "name": "name, fullname, membername, नाम, naam",
    "phone": "mobile, mobileno, mobilenumber, mobile phone, mob, mo, phoneno, phonenumber, "
    "मोबाइल, मोबाईल, मो, cell, phone, ph, फोन, फ़ोन, "
    "contact, संपर्क, सम्पर्क, दूरभाष, telephone, whatsapp",
    "gender": "gender, sex, m f, लिंग",
    "dob": "date of birth, dob, birth date, birthday, जन्म तिथि, जन्म दिनांक, जन्म तारीख, जन्मदिन",
    "father_name": "fathers name, father name, name of father, father, "
    "पिता का नाम, पिताजी का नाम, पिता",
    "gotra": "gotra, gotra name, गोत्र, गौत्र",
    "city": "city, city name, city village, city town, town, village, शहर, शहर गाँव, नगर, गाँव, गांव",
    "state": "state, state name, राज्य, प्रदेश",
}
FILLER_WORDS = frozenset(
    split_words("1 no number num of full member members का नं न नंबर नम्बर संख्या पूरा सदस्य")
)
PARENTHESIS_PATTERN = re.compile(r"\([^()]*\)")


def compute_title_key(title: str) -> str:
    words = split_words(PARENTHESIS_PATTERN.sub(" ", title))
    return "".join(word for word in words if word not in FILLER_WORDS)


# The field name and the rank of the title within it.
FIELDS_BY_TITLE_KEY = {
    compute_title_key(title): (field_name, rank)
    for field_name, titles in COLUMN_TITLES.items()
    for rank, title in enumerate(titles.split(","))
}


class Header(NamedTuple):
    row_number: int
    column_indexes: dict[str, int]
    titles: list[str]

    def list_ignored_titles(self) -> list[str]:
        used_indexes = self.column_indexes.values()
        return [
            title for index, title in enumerate(self.titles) if title and index not in used_indexes
        ]


def match_title(title: str) -> tuple[str, int] | None:
    """A bilingual title such as "Name / नाम" matches if all of its parts name one field."""
    if match := FIELDS_BY_TITLE_KEY.get(compute_title_key(title)):
        return match
    matches = [FIELDS_BY_TITLE_KEY.get(compute_title_key(part)) for part in title.split("/")]
    return matches[0] if len({match and match[0] for match in matches}) == 1 else None


def find_header(rows: Iterable[Sequence[object]]) -> Header | None:
    """Consume `rows` up to and including the first that has the required column titles."""
    for row_number, cells in enumerate(islice(rows, MAX_HEADER_ROW_NUMBER), start=1):
        titles = list(map(format_cell, cells))
        candidates = defaultdict(list)
        for index, title in enumerate(titles):
            if match := match_title(title):
                candidates[match[0]].append((match[1], index))
        if not candidates.keys() >= REQUIRED_FIELD_NAMES:
            continue
        for field_name, columns in candidates.items():
            columns.sort()
            if len(columns) > 1 and columns[0][0] == columns[1][0]:
                raise ImportHeaderAmbiguousError(
                    f"row {row_number} has two columns for {field_name}; rename one"
                )
        return Header(
            row_number,
            {field_name: columns[0][1] for field_name, columns in candidates.items()},
            titles,
        )
    return None
