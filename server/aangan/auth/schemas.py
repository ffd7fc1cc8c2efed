from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from aangan.auth.codes import CODE_LENGTH
from aangan.core.phone_numbers import MobilePhone
from aangan.core.schemas import ApiModel, Language


def parse_code(text: str) -> str:
    """Accept spaces and the digits of any script."""
    digits = "".join(text.split())
    if len(digits) != CODE_LENGTH or not digits.isdecimal():
        raise PydanticCustomError("code_invalid", "must have 6 digits")
    return str(int(digits)).zfill(CODE_LENGTH)


class CodeRequest(ApiModel):
    phone: MobilePhone
    language: Language = Language.EN


class CodeVerification(ApiModel):
    phone: MobilePhone
    code: Annotated[str, Field(max_length=20), AfterValidator(parse_code)]
