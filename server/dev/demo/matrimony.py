"""Demo matrimony profiles. The administrator's login manages her son's."""

from datetime import timedelta
from random import Random
from typing import Any

from aangan.core.dates import get_latest_dob
from aangan.matrimony.interests import answer_interest, send_interest
from aangan.matrimony.models import InterestStatus, MaritalStatus
from aangan.matrimony.profiles import create_matrimony_profile
from aangan.matrimony.schemas import InterestCreate, MatrimonyProfileCreate
from aangan.members.models import Gender
from dev.demo.context import DemoContext
from dev.demo.logins import Login
from dev.demo.members import generate_profile_fields
from dev.demo.portraits import draw_portrait

CAREERS = [
    ("MBA, Finance", "Bank officer"),
    ("B.Tech", "Software engineer"),
    ("B.Arch", "Architect"),
    ("MBBS", "Doctor"),
    ("B.Com", "Family business"),
    ("एम.ए., बी.एड.", "शिक्षक"),
]
FAMILY_DETAILS = [
    "A joint family in the cloth trade. Father runs the shop; mother is a teacher.",
    "छोटा शाकाहारी परिवार। पिता सरकारी सेवा से सेवानिवृत्त हैं।",
]
PREFERENCES = ["Educated, vegetarian and close to family.", "शिक्षित और मिलनसार जीवनसाथी।"]


def generate_matrimony_profile(random: Random, **overrides: Any) -> MatrimonyProfileCreate:
    person = generate_profile_fields(random)
    education, profession = random.choice(CAREERS)
    is_female = person["gender"] is Gender.FEMALE
    return MatrimonyProfileCreate.model_validate(
        {
            **person,
            "created_for": "daughter" if is_female else "son",
            "dob": get_latest_dob(random.randint(23, 33)) - timedelta(days=random.randrange(360)),
            "height_cm": random.randint(152, 168) + (0 if is_female else 14),
            "education": education,
            "profession": profession,
            "marital_status": random.choices(list(MaritalStatus), [18, 1, 1])[0],
            "family_details": random.choice(FAMILY_DETAILS),
            "preferences": random.choice(PREFERENCES),
            "has_consent": True,
            **overrides,
        }
    )


def create_matrimony_profiles(context: DemoContext) -> None:
    session = context.session
    candidates = []
    for index, owner in enumerate(context.members[20:50]):
        profile = generate_matrimony_profile(context.random)
        portraits = [draw_portrait(context.random, profile.gender, 26) for _ in range(index % 3)]
        profile.photo_urls = [context.upload_photo(owner.id, portrait) for portrait in portraits]
        profile_id = create_matrimony_profile(session, owner.id, profile)
        if profile.gender is Gender.FEMALE and owner.allow_chat:
            candidates.append((owner.id, profile_id))

    parent_id = context.login_members[Login.ADMINISTRATOR].id
    son = generate_matrimony_profile(
        context.random,
        name="Nikhil Agarwal",
        gender="male",
        created_for="son",
        gotra="Garg",
        height_cm=175,
    )
    son_id = create_matrimony_profile(session, parent_id, son)
    for owner_id, profile_id in candidates[:2]:
        send_interest(session, owner_id, InterestCreate(from_profile=profile_id, to_profile=son_id))
    sent_ids = [
        send_interest(
            session, parent_id, InterestCreate(from_profile=son_id, to_profile=profile_id)
        )
        for _, profile_id in candidates[2:4]
    ]
    answer_interest(session, candidates[2][0], sent_ids[0], InterestStatus.ACCEPTED)
