from aangan.core.errors import ApiError


class AccountSuspendedError(ApiError):
    status_code = 403
    code = "account_suspended"


class MembershipRequiredError(ApiError):
    status_code = 403
    code = "membership_required"


class ProfileNotFoundError(ApiError):
    status_code = 404
    code = "profile_not_found"


class ProfileExistsError(ApiError):
    status_code = 409
    code = "profile_exists"


class StatusConflictError(ApiError):
    status_code = 409
    code = "status_conflict"


class LastAdministratorError(ApiError):
    status_code = 409
    code = "last_administrator"


class PhoneInUseError(ApiError):
    status_code = 409
    code = "phone_in_use"
