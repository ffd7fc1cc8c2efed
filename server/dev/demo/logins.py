"""Test logins. Their one-time codes are random and appear in the server's console."""

from enum import StrEnum


class Login(StrEnum):
    ADMINISTRATOR = "9000000001"
    MEMBER = "9000000002"
    REPRESENTATIVE = "9000000003"
    PENDING = "9000000004"
    REJECTED = "9000000005"
    SUSPENDED = "9000000006"


def format_test_logins() -> str:
    lines = [f"  {login.value}  {login.name.lower()}" for login in Login]
    return "\n".join(
        ["Test logins (codes are printed here; an unlisted number registers):", *lines]
    )
