from aangan.core.errors import ApiError


class MatrimonyProfileLimitError(ApiError):
    status_code = 409
    code = "matrimony_profile_limit"


class SelfProfileExistsError(ApiError):
    status_code = 409
    code = "self_profile_exists"


class ProfileHiddenError(ApiError):
    status_code = 409
    code = "profile_hidden"


class InterestExistsError(ApiError):
    status_code = 409
    code = "interest_exists"


class InterestCooldownError(ApiError):
    status_code = 409
    code = "interest_cooldown"


class InterestClosedError(ApiError):
    status_code = 409
    code = "interest_closed"
