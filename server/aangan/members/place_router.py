from aangan.core.pagination import Page
from aangan.core.routing import create_router
from aangan.core.schemas import SearchText
from aangan.gazetteer import service
from aangan.gazetteer.places import get_state_names
from aangan.gazetteer.schemas import Place, State
from aangan.members.access import SignedInAccount

SUGGESTION_COUNT = 20

router = create_router("gazetteer", prefix="/gazetteer")


@router.get("/states")
async def list_states(_viewer: SignedInAccount) -> Page[State]:
    states = [State(code=code, names=names) for code, names in get_state_names().items()]
    return Page(items=states, next_cursor=None)


@router.get("/cities")
async def suggest_cities(_viewer: SignedInAccount, q: SearchText = "") -> Page[Place]:
    places = [
        Place(
            city=city.spellings[0],
            city_names=city.names,
            state=city.state,
            state_names=get_state_names()[city.state],
        )
        for city in service.search_cities(q, SUGGESTION_COUNT)
    ]
    return Page(items=places, next_cursor=None)
