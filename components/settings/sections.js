import AccountSection from "./AccountSection.jsx";
import AppearanceSection from "./AppearanceSection.jsx";
import GuestPageSection from "./GuestPageSection.jsx";
import ProfileSection from "./ProfileSection.jsx";
import StaffSection from "./StaffSection.jsx";
import SubscriptionSection from "./SubscriptionSection.jsx";
import TemplatesSection from "./TemplatesSection.jsx";
import TrainingSection from "./TrainingSection.jsx";

export const SECTIONS = [
	{ title: "Restaurant", icon: "storefront-outline", role: "manager", Content: ProfileSection },
	{ title: "Messages", icon: "chatbubbles-outline", role: "manager", Content: TemplatesSection },
	{ title: "Guest page", icon: "qr-code-outline", role: "manager", Content: GuestPageSection },
	{ title: "Staff", icon: "people-outline", role: "manager", Content: StaffSection },
	{ title: "Subscription", icon: "card-outline", role: "manager", Content: SubscriptionSection },
	{ title: "Appearance", icon: "color-palette-outline", role: "host", Content: AppearanceSection },
	{ title: "Training", icon: "school-outline", role: "host", Content: TrainingSection },
	{ title: "Account", icon: "person-circle-outline", role: "host", Content: AccountSection },
];
