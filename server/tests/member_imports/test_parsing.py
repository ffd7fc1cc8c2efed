import zipfile
from datetime import date
from io import BytesIO

import pytest
from openpyxl import Workbook

from aangan.core.errors import ApiError
from aangan.gazetteer.places import get_state_names
from aangan.member_imports.cells import parse_state_cell
from aangan.member_imports.parsing import parse_member_file

HEADER = "name,phone,gender,dob,fatherName,gotra,city,state"
ROW = "Sunita Agarwal,9000000012,female,1968-08-14,Ramniwas,Garg,Jaipur,IN-RJ"
CLEAN_FILE = f"{HEADER}\n{ROW}\n"


def parse_content(content):
    return parse_member_file(content.encode() if isinstance(content, str) else content)


def encode_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    output_buffer = BytesIO()
    workbook.save(output_buffer)
    return output_buffer.getvalue()


def encode_archive(entry_name, content):
    output_buffer = BytesIO()
    with zipfile.ZipFile(output_buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr(entry_name, content)
    return output_buffer.getvalue()


TYPED_ROW = [
    "Sunita Agarwal",
    919000000012.0,
    "F",
    date(1968, 8, 14),
    "Ramniwas",
    "Garg",
    "Jaipur",
    "Rajasthan",
]
FILE_VARIANTS = {
    "semicolons": CLEAN_FILE.replace(",", ";"),
    "tabs": CLEAN_FILE.replace(",", "\t"),
    "bom_and_crlf": "\ufeff" + CLEAN_FILE.replace("\n", "\r\n"),
    "title_and_empty_rows": f"Members, 2026\n\n{HEADER}\n,,,\n{ROW}\n\n",
    "repeated_header": CLEAN_FILE + HEADER,
    "reversed_columns": "\n".join(",".join(line.split(",")[::-1]) for line in (HEADER, ROW)),
    "english_titles": "FULL NAME,Mobile No.,Sex,D.O.B. (dd/mm/yyyy),Father's Name,"
    f"Gotra,City / शहर,State\n{ROW}",
    "hindi_titles": f"नाम,मोबाइल नं.,लिंग,जन्मतिथि,पिता का नाम,गोत्र,शहर,राज्य\n{ROW}",
    "workbook": encode_workbook(members=[["Members"], [], HEADER.split(","), TYPED_ROW]),
}
CELL_VARIANTS = {
    "9000000012": [
        "+91 90000 00012",
        "९०००००००१२",
        "9000000012.0",
        "'09000000012",
        "9.000000012E+09",
    ],
    "female": ["F", " Female ", "महिला"],
    "1968-08-14": [
        "14/08/1968",
        "14-8-1968",
        "14.08.68",
        "14 Aug 1968",
        "14th August 1968",
        "Aug 14 1968",
        "१४ अगस्त १९६८",
        "1968-08-14 00:00:00",
        "25064",
    ],
    "IN-RJ": ["rajasthan", "राजस्थान", "Raj."],
}


@pytest.mark.parametrize("variant_name", FILE_VARIANTS)
def test_file_variant_gives_the_clean_rows(variant_name):
    parsed_file = parse_content(FILE_VARIANTS[variant_name])
    assert (parsed_file.rows, parsed_file.errors) == (parse_content(CLEAN_FILE).rows, [])


@pytest.mark.parametrize(
    ("clean_text", "text"),
    [(clean_text, text) for clean_text, texts in CELL_VARIANTS.items() for text in texts],
)
def test_cell_variant_gives_the_clean_value(clean_text, text):
    assert (
        parse_content(CLEAN_FILE.replace(clean_text, text)).rows == parse_content(CLEAN_FILE).rows
    )


def test_every_state_is_recognized_by_code_and_both_names():
    for code, names in get_state_names().items():
        assert {parse_state_cell(text) for text in (code, names.en, names.hi)} == {code}


def test_optional_cells_may_be_blank():
    assert list(parse_content(f"{HEADER}\nAnil,9000000012,,-,N/A").rows.values()) == [
        {"name": "Anil", "phone": "9000000012"}
    ]


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        ("Anil,9.19E+11", "phone_truncated"),
        ("Anil,900000001", "phone_invalid"),
        ("Anil,9000000013 / 9000000014", "phone_invalid"),
        (",9000000013", "missing"),
        ("????,9000000013", "text_invalid"),
        ("Anil,9000000013,x", "gender_invalid"),
        ("Anil,9000000013,,31/02/1975", "date_invalid"),
        ("Anil,9000000013,,1975", "date_invalid"),
        ("Anil,9000000013,,01/01/2150", "date_invalid"),
        ("Anil,9000000013,,,,,,Narnia", "state_invalid"),
        ("Anil,9000000013,,,Mohan,Lal,Garg,Goa,Goa", "extra_cells"),
        ("sunita  agarwal,+919000000012", "duplicate"),
    ],
)
def test_bad_row_is_reported_and_the_other_is_kept(row, expected_code):
    parsed_file = parse_content(f"Title\n{CLEAN_FILE}\n{row}")
    assert [(error.row_number, error.code) for error in parsed_file.errors] == [(5, expected_code)]
    assert len(parsed_file.rows) == 1


def test_relatives_may_share_a_phone():
    assert len(parse_content(CLEAN_FILE + "Anil,9000000012").rows) == 2


def test_unused_columns_are_listed():
    assert parse_content("Ward,Name,Phone,Mobile\n").ignored_columns == ["Ward", "Phone"]


def test_unused_sheets_with_content_are_listed():
    rows = [HEADER.split(","), TYPED_ROW]
    assert parse_content(encode_workbook(jaipur=rows, kota=rows)).ignored_sheets == ["kota"]


REFUSED_FILES = {
    "month_first": (
        lambda: "name,phone,dob\nA,9000000012,03/04/1970\nB,9000000013,08/14/1968",
        "import_dates_month_first",
    ),
    "utf16": (lambda: CLEAN_FILE.encode("utf-16"), "import_encoding_unsupported"),
    "xls": (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "import_format_unsupported"),
    "truncated_workbook": (lambda: FILE_VARIANTS["workbook"][:2000], "import_format_unsupported"),
    "unclosed_quote": (lambda: f'{HEADER}\n"Anil,9000000013\n{ROW}', "import_format_unsupported"),
    "no_header": (lambda: ROW, "import_header_missing"),
    "two_name_columns": (lambda: "name,name,phone", "import_header_ambiguous"),
    "too_many_rows": (lambda: "name,phone\n" + "A,9000000012\n" * 100_001, "import_too_large"),
    "too_many_workbook_rows": (
        lambda: encode_archive("xl/worksheets/sheet1.xml", "<row><c><v>1</v></c></row>" * 101_000),
        "import_too_large",
    ),
    "too_large_unpacked": (
        lambda: encode_archive("padding", bytes(101 * 1024 * 1024)),
        "import_too_large",
    ),
}


@pytest.mark.parametrize("case_name", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(case_name):
    create_content, expected_code = REFUSED_FILES[case_name]
    with pytest.raises(ApiError) as error_info:
        parse_content(create_content())
    assert error_info.value.code == expected_code


@pytest.mark.parametrize(
    "header", ["Name,Mobile 1,Mobile 2", "Name,Mo. No.", "FullName,PhoneNumber"]
)
def test_abbreviated_titles_are_recognized(header):
    assert list(parse_content(f"{header}\nAnil,9000000012").rows) == [("9000000012", "anil")]
