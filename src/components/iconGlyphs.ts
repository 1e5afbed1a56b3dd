import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Brain from 'lucide-react-native/icons/brain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Coins from 'lucide-react-native/icons/coins';
import Download from 'lucide-react-native/icons/download';
import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';

import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pause from 'lucide-react-native/icons/pause';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Target from 'lucide-react-native/icons/target';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';

import DomeGlyph from './Artwork/DomeGlyph';

export const ICON_GLYPHS = {
  add: Plus,
  alert: CircleAlert,
  archive: Archive,
  asr: CloudSun,
  bookmark: Bookmark,
  calendar: CalendarDays,
  charity: HandHeart,
  check: Check,
  checkAll: CheckCheck,
  close: X,
  coins: Coins,
  dhuhr: Sun,
  dua: Sparkles,
  edit: PenLine,
  excused: Pause,
  expand: ChevronDown,
  exportData: Upload,
  fajr: Sunrise,
  fasting: Moon,
  finishBy: Flag,
  goal: Target,
  gratitude: Heart,
  history: History,
  importData: Download,
  info: Info,
  isha: Moon,
  journal: NotebookPen,
  language: Languages,
  late: Clock,
  location: MapPin,
  lock: Lock,
  maghrib: Sunset,
  memorisation: Brain,
  more: LayoutGrid,
  next: ChevronRight,
  partial: Circle,
  phone: Smartphone,
  prayer: DomeGlyph,
  previous: ChevronLeft,
  privacy: ShieldCheck,
  quran: BookOpen,
  reflection: Feather,
  remove: Trash2,
  restart: RotateCcw,
  search: Search,
  settings: Settings,
  streak: Flame,
  subtract: Minus,
  tahajjud: Sparkles,
  taraweeh: MoonStar,
  theme: SunMoon,
  today: Sun,
  witr: Star,
};

export type IconId = keyof typeof ICON_GLYPHS;
