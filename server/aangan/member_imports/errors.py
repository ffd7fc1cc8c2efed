"""Problems that prevent a whole file from being imported."""

from aangan.core.errors import ApiError


class ImportTooLargeError(ApiError):
    status_code = 413
    code = "import_too_large"
    field_name = "file"


class ImportFormatError(ApiError):
    status_code = 422
    code = "import_format_unsupported"
    field_name = "file"


class ImportEncodingError(ApiError):
    status_code = 422
    code = "import_encoding_unsupported"
    field_name = "file"


class ImportHeaderMissingError(ApiError):
    status_code = 422
    code = "import_header_missing"
    field_name = "file"


class ImportHeaderAmbiguousError(ApiError):
    status_code = 422
    code = "import_header_ambiguous"
    field_name = "file"


class ImportMonthFirstError(ApiError):
    status_code = 422
    code = "import_dates_month_first"
    field_name = "file"
