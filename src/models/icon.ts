/** The app's icons, from pictogrammers.com/library/mdi. Add one to use it: the whole set would cost 1.5 MB. */
import accountGroup from '@iconify-icons/mdi/account-group';
import accountMultipleCheckOutline from '@iconify-icons/mdi/account-multiple-check-outline';
import accountOutline from '@iconify-icons/mdi/account-outline';
import alarm from '@iconify-icons/mdi/alarm';
import alertCircleOutline from '@iconify-icons/mdi/alert-circle-outline';
import alertOutline from '@iconify-icons/mdi/alert-outline';
import arrowLeft from '@iconify-icons/mdi/arrow-left';
import basketball from '@iconify-icons/mdi/basketball';
import bedOutline from '@iconify-icons/mdi/bed-outline';
import bellOffOutline from '@iconify-icons/mdi/bell-off-outline';
import bellOutline from '@iconify-icons/mdi/bell-outline';
import bike from '@iconify-icons/mdi/bike';
import bookOpenVariant from '@iconify-icons/mdi/book-open-variant';
import calendarBlankOutline from '@iconify-icons/mdi/calendar-blank-outline';
import calendarCheck from '@iconify-icons/mdi/calendar-check';
import calendarClock from '@iconify-icons/mdi/calendar-clock';
import calendarMonthOutline from '@iconify-icons/mdi/calendar-month-outline';
import cancel from '@iconify-icons/mdi/cancel';
import cellphone from '@iconify-icons/mdi/cellphone';
import chartBar from '@iconify-icons/mdi/chart-bar';
import chatQuestionOutline from '@iconify-icons/mdi/chat-question-outline';
import check from '@iconify-icons/mdi/check';
import checkboxBlankOutline from '@iconify-icons/mdi/checkbox-blank-outline';
import checkboxMarked from '@iconify-icons/mdi/checkbox-marked';
import chevronDoubleUp from '@iconify-icons/mdi/chevron-double-up';
import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import chevronTripleUp from '@iconify-icons/mdi/chevron-triple-up';
import chevronUp from '@iconify-icons/mdi/chevron-up';
import clockAlertOutline from '@iconify-icons/mdi/clock-alert-outline';
import clockOutline from '@iconify-icons/mdi/clock-outline';
import close from '@iconify-icons/mdi/close';
import cloudOffOutline from '@iconify-icons/mdi/cloud-off-outline';
import cloudSyncOutline from '@iconify-icons/mdi/cloud-sync-outline';
import cogOutline from '@iconify-icons/mdi/cog-outline';
import databaseAlertOutline from '@iconify-icons/mdi/database-alert-outline';
import dotsHorizontal from '@iconify-icons/mdi/dots-horizontal';
import dumbbell from '@iconify-icons/mdi/dumbbell';
import exitToApp from '@iconify-icons/mdi/exit-to-app';
import eyeOffOutline from '@iconify-icons/mdi/eye-off-outline';
import eyeOutline from '@iconify-icons/mdi/eye-outline';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import flagVariant from '@iconify-icons/mdi/flag-variant';
import flash from '@iconify-icons/mdi/flash';
import formatListBulleted from '@iconify-icons/mdi/format-list-bulleted';
import heartOutline from '@iconify-icons/mdi/heart-outline';
import heartPulse from '@iconify-icons/mdi/heart-pulse';
import hockeySticks from '@iconify-icons/mdi/hockey-sticks';
import homeVariant from '@iconify-icons/mdi/home-variant';
import human from '@iconify-icons/mdi/human';
import informationOutline from '@iconify-icons/mdi/information-outline';
import keyOutline from '@iconify-icons/mdi/key-outline';
import lightbulbOutline from '@iconify-icons/mdi/lightbulb-outline';
import lightningBolt from '@iconify-icons/mdi/lightning-bolt';
import lockOutline from '@iconify-icons/mdi/lock-outline';
import logout from '@iconify-icons/mdi/logout';
import medicalBag from '@iconify-icons/mdi/medical-bag';
import messageOutline from '@iconify-icons/mdi/message-outline';
import messageTextOutline from '@iconify-icons/mdi/message-text-outline';
import minus from '@iconify-icons/mdi/minus';
import noteTextOutline from '@iconify-icons/mdi/note-text-outline';
import plus from '@iconify-icons/mdi/plus';
import pulse from '@iconify-icons/mdi/pulse';
import robotOffOutline from '@iconify-icons/mdi/robot-off-outline';
import rowing from '@iconify-icons/mdi/rowing';
import rugby from '@iconify-icons/mdi/rugby';
import run from '@iconify-icons/mdi/run';
import scaleUnbalanced from '@iconify-icons/mdi/scale-unbalanced';
import send from '@iconify-icons/mdi/send';
import serverOutline from '@iconify-icons/mdi/server-outline';
import shieldHalfFull from '@iconify-icons/mdi/shield-half-full';
import shoePrint from '@iconify-icons/mdi/shoe-print';
import sleep from '@iconify-icons/mdi/sleep';
import soccer from '@iconify-icons/mdi/soccer';
import speedometer from '@iconify-icons/mdi/speedometer';
import swapHorizontal from '@iconify-icons/mdi/swap-horizontal';
import swim from '@iconify-icons/mdi/swim';
import tennis from '@iconify-icons/mdi/tennis';
import timerOutline from '@iconify-icons/mdi/timer-outline';
import trashCanOutline from '@iconify-icons/mdi/trash-can-outline';
import undo from '@iconify-icons/mdi/undo';
import walk from '@iconify-icons/mdi/walk';
import weatherNight from '@iconify-icons/mdi/weather-night';
import yoga from '@iconify-icons/mdi/yoga';

export const ICONS = {
    'account-group': accountGroup,
    'account-multiple-check-outline': accountMultipleCheckOutline,
    'account-outline': accountOutline,
    alarm,
    'alert-circle-outline': alertCircleOutline,
    'alert-outline': alertOutline,
    'arrow-left': arrowLeft,
    basketball,
    'bed-outline': bedOutline,
    'bell-off-outline': bellOffOutline,
    'bell-outline': bellOutline,
    bike,
    'book-open-variant': bookOpenVariant,
    'calendar-blank-outline': calendarBlankOutline,
    'calendar-check': calendarCheck,
    'calendar-clock': calendarClock,
    'calendar-month-outline': calendarMonthOutline,
    cancel,
    cellphone,
    'chart-bar': chartBar,
    'chat-question-outline': chatQuestionOutline,
    check,
    'checkbox-blank-outline': checkboxBlankOutline,
    'checkbox-marked': checkboxMarked,
    'chevron-double-up': chevronDoubleUp,
    'chevron-left': chevronLeft,
    'chevron-right': chevronRight,
    'chevron-triple-up': chevronTripleUp,
    'chevron-up': chevronUp,
    'clock-alert-outline': clockAlertOutline,
    'clock-outline': clockOutline,
    close,
    'cloud-off-outline': cloudOffOutline,
    'cloud-sync-outline': cloudSyncOutline,
    'cog-outline': cogOutline,
    'database-alert-outline': databaseAlertOutline,
    'dots-horizontal': dotsHorizontal,
    dumbbell,
    'exit-to-app': exitToApp,
    'eye-off-outline': eyeOffOutline,
    'eye-outline': eyeOutline,
    'flag-outline': flagOutline,
    'flag-variant': flagVariant,
    flash,
    'format-list-bulleted': formatListBulleted,
    'heart-outline': heartOutline,
    'heart-pulse': heartPulse,
    'hockey-sticks': hockeySticks,
    'home-variant': homeVariant,
    human,
    'information-outline': informationOutline,
    'key-outline': keyOutline,
    'lightbulb-outline': lightbulbOutline,
    'lightning-bolt': lightningBolt,
    'lock-outline': lockOutline,
    logout,
    'medical-bag': medicalBag,
    'message-outline': messageOutline,
    'message-text-outline': messageTextOutline,
    minus,
    'note-text-outline': noteTextOutline,
    plus,
    pulse,
    'robot-off-outline': robotOffOutline,
    rowing,
    rugby,
    run,
    'scale-unbalanced': scaleUnbalanced,
    send,
    'server-outline': serverOutline,
    'shield-half-full': shieldHalfFull,
    'shoe-print': shoePrint,
    sleep,
    soccer,
    speedometer,
    'swap-horizontal': swapHorizontal,
    swim,
    tennis,
    'timer-outline': timerOutline,
    'trash-can-outline': trashCanOutline,
    undo,
    walk,
    'weather-night': weatherNight,
    yoga,
};

export type IconName = keyof typeof ICONS;
