from fastapi import APIRouter

from aangan.core.pagination import Page
from aangan.core.schemas import SearchText
from aangan.gazetteer import service
from aangan.gazetteer.places import get_state_names
from aangan.gazetteer.schemas import Place, State

SUGGESTION_COUNT = 20

router = APIRouter(prefix="/gazetteer", tags=["gazetteer"])


@router.get("/states")
def list_states() -> Page[State]:
    states = [State(code=code, names=names) for code, names in get_state_names().items()]
    return Page(items=states, next_cursor=None)


@router.get("/cities")
def suggest_cities(q: SearchText = "") -> Page[Place]:
    places = [
        Place(
            city=city.spellings[0],
            city_names=city.names,
            state=city.state,
            state_names=get_state_names()[city.state],
        )
        for city in service.get_city_index().search_items(q, SUGGESTION_COUNT)
    ]
    return Page(items=places, next_cursor=None)
