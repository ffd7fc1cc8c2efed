"""Demo members, applicants and the profiles behind the test logins."""

from datetime import timedelta
from random import Random
from typing import Any

from aangan.auth.devices import get_or_create_account
from aangan.core.dates import calculate_age, get_current_time, get_date_in_india
from aangan.gazetteer.places import get_cities
from aangan.gazetteer.service import resolve_city_key
from aangan.members.models import Gender, Member, MemberStatus
from aangan.members.profile_updates import apply_status, create_profile
from aangan.members.schemas import ProfileCreate
from dev.demo import names
from dev.demo.context import DemoContext
from dev.demo.logins import Login
from dev.demo.portraits import draw_portrait

MEMBER_COUNT = 300
APPLICANT_COUNT = 6
FIRST_PHONE = 9000010000
# Name, gender, date of birth, father's name, gotra and status.
LOGIN_PROFILES = {
    Login.ADMINISTRATOR: ("Sunita Agarwal", "female", "1968-08-14", "Ramniwas", "Garg", "active"),
    Login.MEMBER: ("Anil Agrawal", "male", "1971-03-02", "Mohan Lal", "Bansal", "active"),
    Login.REPRESENTATIVE: ("Om Prakash Goyal", "male", "1956-11-21", "Hari Ram", "Goyal", "active"),
    Login.PENDING: ("Rohit Bansal", "male", "1991-03-02", "Suresh Chand", "Bansal", "pending"),
    Login.REJECTED: ("कमला देवी", "female", "1959-06-30", "गोपाल", "मित्तल", "rejected"),
    Login.SUSPENDED: ("Manoj Tayal", "male", "1983-01-17", "Jagdish", "Tayal", "suspended"),
}


def generate_profile_fields(random: Random) -> dict[str, Any]:
    uses_hindi = random.random() < 0.3

    def choose_spelling(entries: list[list[str]]) -> str:
        *latin_spellings, devanagari_spelling = random.choice(entries)
        return devanagari_spelling if uses_hindi else random.choice(latin_spellings)

    def choose_visibility(shown_probability: float) -> str:
        return "everyone" if random.random() < shown_probability else "none"

    gender = random.choice([Gender.FEMALE, Gender.MALE])
    given_name = choose_spelling(
        names.FEMALE_NAMES if gender is Gender.FEMALE else names.MALE_NAMES
    )
    weights = [city[3] for city in names.CITIES]
    city_en, city_hi, state, _ = random.choices(names.CITIES, weights)[0]
    fields: dict[str, Any] = {
        "name": f"{given_name} {choose_spelling(names.SURNAMES)}",
        "gender": gender,
        "dob": get_date_in_india() - timedelta(days=random.randint(20 * 366, 82 * 365)),
        "father_name": choose_spelling(names.MALE_NAMES),
        "gotra": choose_spelling(names.GOTRAS),
        "city": city_hi if uses_hindi else city_en,
        "state": state,
        "language": "hi" if uses_hindi else "en",
        "allow_chat": random.random() < 0.95,
        "privacy": {
            "phone": choose_visibility(0.5),
            "dob": choose_visibility(0.3),
            "city": choose_visibility(0.92),
            "father_name": choose_visibility(0.7),
        },
    }
    city = get_cities().get(resolve_city_key(city_en, state))
    if city and fields["privacy"]["city"] == "everyone" and random.random() < 0.6:
        fields.update(
            share_location=True, lat=random.gauss(city.lat, 0.04), lng=random.gauss(city.lng, 0.04)
        )
    return fields


def create_member(
    context: DemoContext, phone: str, status: str, fields: dict[str, Any], has_photo: bool = False
) -> Member:
    account = get_or_create_account(context.session, phone)
    profile = ProfileCreate.model_validate({**fields, "has_accepted_terms": True})
    if has_photo:
        portrait = draw_portrait(context.random, profile.gender, calculate_age(profile.dob))
        profile.photo_url = context.upload_photo(account.id, portrait)
    member = create_profile(context.session, account.id, profile)
    apply_status(context.session, member, MemberStatus(status))
    elapsed_hours = context.random.randint(*((2, 70) if status == "pending" else (2000, 9000)))
    member.created_at = member.submitted_at = get_current_time() - timedelta(hours=elapsed_hours)
    return member


def create_login_members(context: DemoContext) -> None:
    for login, (name, gender, dob, father_name, gotra, status) in LOGIN_PROFILES.items():
        fields = {"name": name, "gender": gender, "dob": dob, "father_name": father_name}
        fields.update(gotra=gotra, city="Jaipur", state="IN-RJ")
        context.login_members[login] = create_member(context, login.value, status, fields)
    context.login_members[Login.ADMINISTRATOR].is_administrator = True
    context.login_members[Login.REPRESENTATIVE].is_representative = True
    context.login_members[Login.MEMBER].shows_phone = True
    context.login_members[Login.REJECTED].status_reason = "कृपया पिता का पूरा नाम लिखें।"


def create_members(context: DemoContext) -> None:

    create_login_members(context)
    for index in range(MEMBER_COUNT + APPLICANT_COUNT):
        is_active = index < MEMBER_COUNT
        member = create_member(
            context,
            str(FIRST_PHONE + index),
            "active" if is_active else "pending",
            generate_profile_fields(context.random),
            has_photo=index % 5 == 0,
        )
        if is_active:
            context.members.append(member)
