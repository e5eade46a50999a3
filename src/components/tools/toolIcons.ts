import type { LucideIcon } from 'lucide-react-native';
import Binary from 'lucide-react-native/icons/binary';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Equal from 'lucide-react-native/icons/equal';
import Landmark from 'lucide-react-native/icons/landmark';
import Network from 'lucide-react-native/icons/network';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Ruler from 'lucide-react-native/icons/ruler';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sprout from 'lucide-react-native/icons/sprout';
import Tag from 'lucide-react-native/icons/tag';
import Variable from 'lucide-react-native/icons/variable';

import type { ToolId } from '../../tool-catalog';

export const TOOL_ICONS: Record<ToolId, LucideIcon> = {
  'unit-converter': Ruler,
  percentages: Percent,
  'tip-split': ReceiptText,
  'discount-tax-margin': Tag,
  loan: Landmark,
  savings: Sprout,
  statistics: ChartColumn,
  'equation-solver': Equal,
  graph: ChartSpline,
  programmer: Binary,
  dates: CalendarDays,
  fractions: ChartPie,
  primes: Network,
  'best-buy': ShoppingBasket,
  'memory-variables': Variable,
};
