from aangan.core.errors import ApiError


class AlreadyInFamilyError(ApiError):
    status_code = 409
    code = "already_in_family"


class FamilyFullError(ApiError):
    status_code = 409
    code = "family_full"
