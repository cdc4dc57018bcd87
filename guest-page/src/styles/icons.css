.icon {
  display: inline-block;
  flex: none;
  width: var(--icon-size, 20px);
  height: var(--icon-size, 20px);
  background: currentColor;
  mask: var(--icon) center / contain no-repeat;
  forced-color-adjust: preserve-parent-color;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  align-self: start;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-field);
  background: var(--fill-strong);
  color: var(--accent);
}

.icon-arrow-down {
  --icon: url('lucide-static/icons/arrow-down.svg');
}

.icon-calendar {
  --icon: url('lucide-static/icons/calendar.svg');
}

.icon-calendar-plus {
  --icon: url('lucide-static/icons/calendar-plus.svg');
}

.icon-check {
  --icon: url('lucide-static/icons/check.svg');
}

.icon-chevron-left {
  --icon: url('lucide-static/icons/chevron-left.svg');
}

.icon-chevron-right {
  --icon: url('lucide-static/icons/chevron-right.svg');
}

.icon-circle-alert {
  --icon: url('lucide-static/icons/circle-alert.svg');
}

.icon-circle-question-mark {
  --icon: url('lucide-static/icons/circle-question-mark.svg');
}

.icon-link {
  --icon: url('lucide-static/icons/link.svg');
}

.icon-map-pin {
  --icon: url('lucide-static/icons/map-pin.svg');
}

.icon-minus {
  --icon: url('lucide-static/icons/minus.svg');
}

.icon-pen-line {
  --icon: url('lucide-static/icons/pen-line.svg');
}

.icon-plus {
  --icon: url('lucide-static/icons/plus.svg');
}

.icon-x {
  --icon: url('lucide-static/icons/x.svg');
}
