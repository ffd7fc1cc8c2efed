"""Demo professional profiles."""

from random import Random

from aangan.members.models import Member
from aangan.professionals.models import Offer
from aangan.professionals.schemas import ProfessionalDetails
from aangan.professionals.service import save_professional
from dev.demo.context import DemoContext
from dev.demo.logins import Login

# Category, title, organisation and description.
OCCUPATIONS = [
    ("profession", "Chartered accountant", "Agrawal & Associates", "Audit, GST and income tax."),
    ("profession", "वकील", "ज़िला न्यायालय", "संपत्ति और वसीयत के मामलों में सलाह।"),
    ("profession", "Heart specialist", "City Hospital", "Free advice for elders on Sundays."),
    ("govt_job", "School principal", "Education Department", "Admissions and scholarships."),
    ("govt_job", "बैंक अधिकारी", "ग्रामीण बैंक", "शिक्षा ऋण और पेंशन की जानकारी।"),
    ("private_job", "Software engineer", "Marudhar Systems", "Happy to review a first CV."),
    ("business", "Cloth merchant", "Shree Vastralaya", "Wholesale sarees and suiting."),
    ("business", "अनाज व्यापारी", "नई मंडी", "गेहूँ, चना और सरसों का थोक व्यापार।"),
    (
        "service",
        "Wedding caterer",
        "Annapurna Caterers",
        "Vegetarian meals for up to 2,000 guests.",
    ),
]


def generate_professional_details(
    random: Random, member: Member, index: int
) -> ProfessionalDetails:
    category, title, organisation, description = OCCUPATIONS[index % len(OCCUPATIONS)]
    return ProfessionalDetails(
        category=category,
        title=title,
        organisation=organisation,
        description=description,
        city=member.city,
        state=member.state,
        offers=random.sample(list(Offer), 2),
    )


def create_professionals(context: DemoContext) -> None:
    for index, member in enumerate([context.login_members[Login.MEMBER], *context.members[::6]]):
        save_professional(
            context.session, member.id, generate_professional_details(context.random, member, index)
        )
