from dataclasses import dataclass, field

from festoon.enums import GuestStatus

YES, MAYBE, NO = GuestStatus.YES, GuestStatus.MAYBE, GuestStatus.NO
WAITING, UNOPENED, UNSENT = GuestStatus.WAITING, GuestStatus.UNOPENED, GuestStatus.UNSENT


@dataclass(frozen=True)
class SampleGuest:
    name: str
    status: GuestStatus = UNSENT
    companion_names: tuple[str, ...] = ()
    dish_name: str | None = None
    note: str = ""
    note_to_host: str = ""


@dataclass(frozen=True)
class SampleEvent:
    occasion_id: str
    design_id: str
    title: str
    # Counted from the coming Saturday; None for an event without a date.
    week_offset: int | None
    start_hour: int
    place: str
    message: str
    guests: list[SampleGuest]
    dish_quantities: dict[str, int] = field(default_factory=dict)
    thank_you_message: str | None = None


CONTACT_DETAILS: dict[str, tuple[str | None, str | None]] = {
    "Ann Whitaker": ("+14155550101", "ann@example.com"),
    "Theo Nakamura": ("+14155550102", None),
    "Rosa Delgado": ("+14155550103", None),
    "Dev Patel": ("+14155550104", "dev@example.com"),
    "Bo Lindqvist": ("+14155550105", None),
    "Owen Gallagher": ("+14155550106", None),
    "Imani Brooks": (None, "imani@example.com"),
    "Clara Moreau": ("+14155550108", "clara@example.com"),
    "Samir Haddad": ("+14155550109", None),
    "Zoë O’Neill": ("+14155550110", None),
    "Marcus Webb": (None, "marcus@example.com"),
    "Lucía Fernández": ("+14155550112", None),
    "Hana Kim": ("+14155550113", "hana@example.com"),
    "Walt Okafor": ("+14155550114", None),
    "Meera Mehta": ("+14155550115", "meera@example.com"),
    "Arjun Mehta": ("+14155550116", None),
    "Nisha Rao": (None, "nisha@example.com"),
}
NAMES = list(CONTACT_DETAILS)

SAMPLE_LISTS = {
    "Neighbors": NAMES[:7] + NAMES[12:14],
    "Family": NAMES[14:] + NAMES[3:4],
    "Game night crew": NAMES[7:12],
}

HOME = "Our backyard\n48 Alder Lane, Oakland"

SAMPLE_EVENTS = [
    SampleEvent(
        "birthday",
        "birthday-cake",
        "Clara turns thirty",
        week_offset=-5,
        start_hour=19,
        place="The Garden Room\n210 Linden Street, Oakland",
        message="Cake, dancing and one very short speech. Come help Clara start a new decade.",
        guests=[
            SampleGuest("Ann Whitaker", YES, ("Joel",)),
            *(SampleGuest(name, YES) for name in NAMES[1:11]),
            SampleGuest("Lucía Fernández", NO, note_to_host="Give her a hug from me."),
            SampleGuest("Hana Kim", MAYBE),
        ],
        thank_you_message="You made Clara’s night. Thank you for the toasts, the dancing and "
        "for staying until the last candle.",
    ),
    SampleEvent(
        "barbecue",
        "barbecue-dusk",
        "Solstice cookout",
        week_offset=-3,
        start_hour=17,
        place=HOME,
        message="A long evening deserves a long dinner. Come hungry and stay for the stars.",
        dish_quantities={"Coleslaw": 1, "Watermelon": 2, "Iced tea": 2},
        guests=[
            SampleGuest("Ann Whitaker", YES, ("Joel",), "Coleslaw", "Bring Biscuit, of course."),
            SampleGuest("Theo Nakamura", NO),
            SampleGuest("Rosa Delgado", MAYBE),
            SampleGuest("Dev Patel", YES, (), "Watermelon", "You’re on playlist duty."),
            SampleGuest("Bo Lindqvist", WAITING),
            *(SampleGuest(name, YES) for name in NAMES[5:11]),
            SampleGuest("Lucía Fernández", NO),
        ],
    ),
    SampleEvent(
        "barbecue",
        "barbecue-dusk",
        "Backyard barbecue",
        week_offset=1,
        start_hour=18,
        place=HOME,
        message="We’re firing up the grill and hanging the lights. Kids and dogs welcome.\n"
        "The side gate will be open.",
        dish_quantities={
            "Potato salad": 2,
            "Corn on the cob": 2,
            "Peach cobbler": 1,
            "Lemonade": 3,
        },
        guests=[
            SampleGuest(
                "Ann Whitaker",
                YES,
                ("Joel", "Mia"),
                "Potato salad",
                note="It wouldn’t be a barbecue without your potato salad.",
            ),
            SampleGuest("Imani Brooks", MAYBE, note_to_host="Will know by Friday!"),
            SampleGuest("Rosa Delgado", YES, ("Mateo", "Elena", "Nico"), "Corn on the cob"),
            SampleGuest("Dev Patel", YES, ("Asha",), "Peach cobbler", note_to_host="Can’t wait."),
            SampleGuest("Theo Nakamura", YES, ("Jun",)),
            SampleGuest("Bo Lindqvist", YES, (), "Lemonade"),
            SampleGuest("Owen Gallagher", YES, ("Fiona", "Rory"), "Lemonade"),
            SampleGuest("Clara Moreau", YES, ("Luc",)),
            SampleGuest("Samir Haddad", YES),
            SampleGuest("Zoë O’Neill", MAYBE),
            SampleGuest("Marcus Webb", NO, note_to_host="Away that weekend. Save me a burger."),
            SampleGuest("Lucía Fernández", WAITING),
            SampleGuest("Hana Kim", WAITING),
            SampleGuest("Walt Okafor", UNOPENED, note="We’ll save you the good chair."),
        ],
    ),
    SampleEvent(
        "diwali",
        "diwali-lamps",
        "Diwali at the Mehtas’",
        week_offset=16,
        start_hour=18,
        place="The Mehtas’\n12 Marigold Court, Fremont",
        message="Join us for lamps, sweets and far too much food. Wear something that sparkles.",
        guests=[
            SampleGuest("Meera Mehta", YES, ("Raj",)),
            SampleGuest("Arjun Mehta", YES),
            SampleGuest("Nisha Rao", WAITING),
            SampleGuest("Dev Patel", UNOPENED),
            SampleGuest("Ann Whitaker"),
            SampleGuest("Imani Brooks"),
        ],
    ),
    SampleEvent(
        "birthday",
        "birthday-cake",
        "Dad’s seventieth",
        week_offset=None,
        start_hour=0,
        place="",
        message="It’s a surprise, so not a word.",
        guests=[SampleGuest("Meera Mehta"), SampleGuest("Arjun Mehta")],
    ),
]
