.section-header {
  display: flex;
  gap: 12px;
  align-items: baseline;
  justify-content: space-between;
}

.attendees {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(4.75rem, 21%), 1fr));
  gap: 14px 8px;
}

.attendee {
  position: relative;
  display: grid;
  gap: 6px;
  align-content: start;
  justify-items: center;
  font-size: 0.8125rem;
  line-height: 1.23;
  text-align: center;
}

.attendee bdi {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.avatar {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--avatar-color, var(--palette-0)) 62%, white);
  color: var(--canvas);
  font-size: 16px;
  font-weight: 700;
}

.attendee:nth-child(5n + 2) {
  --avatar-color: var(--palette-1);
}

.attendee:nth-child(5n + 3) {
  --avatar-color: var(--palette-2);
}

.attendee:nth-child(5n + 4) {
  --avatar-color: var(--palette-3);
}

.attendee:nth-child(5n) {
  --avatar-color: var(--palette-4);
}

.attendee-companions {
  position: absolute;
  top: 30px;
  left: calc(50% + 10px);
  padding: 2px 6px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-round);
  background: var(--wash-top);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}
