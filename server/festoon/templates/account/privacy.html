{% extends "pages/plain.html" %}
{% block title %}Privacy at Festoon{% endblock %}
{% block content %}
<h1>Privacy at Festoon</h1>
<p>Festoon keeps what it needs to show invitations and collect replies. There are no ads, trackers or analytics, and nothing is sold.</p>

<h2>If you’re a host</h2>
<ul>
  <li><strong>Your account:</strong> your email address, a one-way hash of your password, and the store’s ID for your purchase. We never see payment details.</li>
  <li><strong>What you make:</strong> your events, guests, notes, saved lists and thank-you cards. Until you sign in, they stay on your device.</li>
  <li><strong>Contacts:</strong> your address book is searched on your device. Only the name, number and email of the people you pick are uploaded.</li>
  <li><strong>Photos:</strong> resized, with location and all other metadata removed. Only you and people with a link to the event can see them.</li>
  <li><strong>Messages:</strong> invitations go out from your own texting or mail app. We record who you sent one to, when, and how.</li>
</ul>

<h2>If you’re a guest</h2>
<ul>
  <li><strong>We store</strong> the name, phone number and email that you or your host entered, when you first opened your invitation, your reply and what you’re bringing.</li>
  <li><strong>Your host sees</strong> all of that.</li>
  <li><strong>Other guests see</strong> your name, party size and dish only if you say yes and your host shows who’s coming. They never see your contact details or notes on the page. A group text shows everyone’s numbers, as any group text does.</li>
  <li><strong>Your link is your key.</strong> Anyone who has it can see and change your reply. These pages set no cookies. If you came through a group link, your browser remembers your own link.</li>
  <li><strong>Email:</strong> if your host turns reminders on, we email you once before the event. If you stop reminders, we keep a one-way hash of your address to honor that.</li>
</ul>

<h2>Who else handles it</h2>
<p>The companies that run our servers and deliver our email. Our application logs hold no names, contact details or links. To slow down abuse, we count some requests under a one-way hash of your network address or email for about a day at most.</p>

<h2>Deleting</h2>
<ul>
  <li>Removing a guest deletes their details and reply, and their link stops working.</li>
  <li>Deleting an event deletes its guests, replies and photos.</li>
  <li>Delete account, in Settings, deletes everything above that belongs to your account. Copies in backups last until those backups expire.</li>
  <li>A device that hasn’t used Festoon for {{ session_lifetime_days }} days is signed out.</li>
</ul>
<p>Guests can ask their host to remove them. For anything else, write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
{% endblock %}
