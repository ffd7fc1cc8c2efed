from typing import Annotated

from pydantic import Field

from aangan.core.pagination import SearchRequest
from aangan.core.schemas import MULTILINE, SINGLE_LINE, ApiModel, Id, LocalizedNames, Name
from aangan.gazetteer.schemas import PlaceFilter, StateCode
from aangan.members.schemas import PublicMember
from aangan.professionals.models import Offer, ProfessionalCategory


class ProfessionalDetails(ApiModel):
    category: ProfessionalCategory
    title: Name
    organisation: Annotated[str, Field(max_length=100), SINGLE_LINE] | None = None
    city: Name
    state: StateCode | None = None
    description: Annotated[str, Field(max_length=1000), MULTILINE] = ""
    offers: list[Offer] = Field(default_factory=list, max_length=len(Offer))


class Professional(ApiModel):
    """`city` is the place of work, which is shown even if the member hides their own city."""

    id: Id
    user_id: Id
    member: PublicMember
    category: ProfessionalCategory
    title: str
    organisation: str | None
    city: str
    city_names: LocalizedNames | None
    state: str | None
    state_names: LocalizedNames | None
    description: str
    offers: list[Offer]


class ProfessionalListRequest(SearchRequest, PlaceFilter):
    category: ProfessionalCategory | None = None
    offer: Offer | None = None
