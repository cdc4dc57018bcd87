import { setUpShowAllAttendees } from './attendees';
import { setUpConfirmation } from './confirmation';
import { getElements } from './dom';
import { setUpJoinForm } from './joinForm';
import { setUpLightbox } from './lightbox';
import { setUpMatchForm } from './matchForm';
import { reportOpened } from './opened';
import { setUpOwnLink } from './ownLink';
import { setUpReplyBar } from './replyBar';
import { setUpReplyForm } from './replyForm';
import { showSavedGuests } from './savedGuests';
import { playScene } from './scene';
import { showTimeZone } from './timeZone';
import { keepTitleFitted } from './title';

// The server renders every state of the page; each line adds behaviour to a part that this state may contain.
getElements('.card').forEach(playScene);
getElements('.card-text').forEach(keepTitleFitted);
getElements<HTMLTimeElement>('#start-time').forEach(showTimeZone);
getElements('.reply-bar').forEach(setUpReplyBar);
getElements<HTMLFormElement>('#reply-form').forEach(setUpReplyForm);
getElements<HTMLFormElement>('#join-form').forEach(setUpJoinForm);
getElements<HTMLFormElement>('#match-form').forEach(setUpMatchForm);
getElements('.saved-guests').forEach(showSavedGuests);
getElements('.confirmation').forEach(setUpConfirmation);
getElements('.own-link').forEach(setUpOwnLink);
getElements('#show-all-attendees').forEach(setUpShowAllAttendees);
getElements<HTMLDialogElement>('.lightbox').forEach(setUpLightbox);
getElements('body[data-report-opened]').forEach(reportOpened);
