from aangan.core.schemas import ApiModel, Id, LocalizedNames


class GotraOption(ApiModel):
    id: Id
    names: LocalizedNames


class Spelling(ApiModel):
    id: Id
    text: str
    member_count: int


class GotraWithSpellings(GotraOption):
    spellings: list[Spelling]


class GotraMerge(ApiModel):
    target_gotra_id: Id
