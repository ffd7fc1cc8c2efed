from aangan.core.errors import ApiError


class EditConflictError(ApiError):
    status_code = 409
    code = "edit_conflict"
