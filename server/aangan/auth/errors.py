from aangan.core.errors import ApiError


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class CodeIncorrectError(ApiError):
    status_code = 400
    code = "code_incorrect"

    def __init__(self, remaining_attempt_count: int) -> None:
        super().__init__(f"code is incorrect; {remaining_attempt_count} attempts remain")
        self.body.remaining_attempt_count = remaining_attempt_count


class CodeExpiredError(ApiError):
    status_code = 400
    code = "code_expired"


class CodeAttemptsExhaustedError(ApiError):
    status_code = 400
    code = "code_attempts_exhausted"
