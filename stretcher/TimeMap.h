#pragma once

#include "Attacks.h"

namespace stretcher {

/// Says which frame of the song belongs at a frame of the output. Each attack lands when it is due,
/// and the song runs at its own speed around it, so that the stretch falls between attacks.
class TimeMap {
 public:
  /// The frames on each side of an attack that keep their speed, at a weight of 0 and of 1.
  struct Zone {
    double light, heavy;
  };

  struct Place {
    Frame frame;
    /// From the nearest attack, in output frames.
    double distance;
  };

  explicit TimeMap(Zone zone) : zone_(zone) {}

  /// `speed` is song frames for each output frame.
  void reset(double speed) {
    speed_ = speed;
    next_ = 0;
    previous_ = {-FAR, 0};
    // Long enough that the song never runs backwards to make up for a zone.
    recovery_ = std::max(2., 2 * (1 - speed) / speed);
    horizon_ = zone_.heavy * (2 + recovery_);
  }

  /// The attacks up to here must be known before `place(out)`.
  Frame needs(Frame out) const {
    return Frame((double(out) + horizon_) * speed_) + 1;
  }

  /// `out` must not fall from call to call.
  Place place(Frame out, const Attacks &attacks) {
    const double even = double(out) * speed_;
    Attack coming{Frame(even) + FAR, 0};
    for (; next_ < attacks.count() && attacks[next_].at < needs(out); ++next_) {
      const Attack &attack = attacks[next_];
      if (zoneOf(attack) > 0 && double(attack.at) > even) {
        coming = attack;
        break;
      }
      previous_ = zoneOf(attack) > 0 ? attack : previous_;
    }
    const double since = (even - double(previous_.at)) / speed_;
    const double until = (double(coming.at) - even) / speed_;
    const double gap = since + until, room = GAP_SHARE * gap * std::min(1., speed_);
    const double after = std::min(room, zoneOf(previous_)), before = std::min(room, zoneOf(coming));
    const auto pull = [&](double distance, double zone) {
      const double recovery = std::max(1., std::min(gap - after - before, zone * recovery_));
      return distance <= zone ? distance : zone * std::max(0., 1 - (distance - zone) / recovery);
    };
    const double frame = even + (1 - speed_) * (pull(since, after) - pull(until, before));
    return {Frame(std::floor(frame + 0.5)), std::min(since, until)};
  }

 private:
  static constexpr Frame FAR = Frame(1) << 30;
  /// The most of a gap between attacks that one zone may take.
  static constexpr double GAP_SHARE = 0.43;

  double zoneOf(const Attack &attack) const {
    return zone_.light + attack.weight * (zone_.heavy - zone_.light);
  }

  const Zone zone_;
  double speed_ = 1, recovery_ = 1, horizon_ = 0;
  int64_t next_ = 0;
  Attack previous_{};
};

} // namespace stretcher
